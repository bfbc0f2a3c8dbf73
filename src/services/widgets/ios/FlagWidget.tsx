'use no memo';
import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetFrame, WidgetMode, WidgetPicture, WidgetWelcome } from '@/features/widget/types';
import type { cover } from '@/theme/cover';
import type { Palette, Scheme } from '@/theme/palette';

// The extension brings these itself. Imported, all of @expo/ui would be in the app, and run at its start.
declare const { Button, HStack, Image, Spacer, Text, VStack }: typeof Views;
declare const {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  border,
  buttonStyle,
  clipped,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
}: typeof Modifiers;

/**
 * Babel turns this function into text that the widget extension evaluates on its own. So it can use its
 * arguments and @expo/ui, but nothing else from this file or the app, and no syntax that needs a Babel helper.
 */
export function FlagWidget(
  props: ((WidgetFrame & { cover: typeof cover }) | WidgetWelcome) & { colours: Record<Scheme, Palette> },
  environment: WidgetEnvironment<{ mode: WidgetMode }>,
): JSX.Element {
  'widget';
  const FILL = 1000;
  const colours = props.colours[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const wide = environment.widgetFamily === 'systemMedium';
  // A tinted home screen paints every fill and letter alike, so solid grounds would swallow their text.
  const tinted = environment.widgetRenderingMode === 'accented';

  const page = (link: string) => [
    padding({ all: 12 }),
    frame({ maxWidth: FILL, maxHeight: FILL }),
    containerBackground(colours.card, 'widget'),
    widgetURL(link),
  ];
  const lettering = (colour: string, textStyle: 'headline' | 'footnote' | 'caption', lines: number) => [
    font({ textStyle, weight: 'heavy' }),
    foregroundStyle(colour),
    lineLimit(lines),
    minimumScaleFactor(0.6),
    multilineTextAlignment('center'),
  ];
  const ground = (colour: string) => background(tinted ? '#FFFFFF33' : colour);
  const bitmap = [resizable(), widgetAccentedRenderingMode('fullColor'), accessibilityHidden()];
  const picture = (flag: WidgetPicture, maxWidth: number, maxHeight: number) => (
    <Image
      assetName={`flag-${flag.iso2}`}
      modifiers={bitmap.concat(
        aspectRatio({ ratio: flag.aspect, contentMode: 'fit' }),
        border({ content: colours.outline, width: flag.outlined ? 1 : 0 }),
        frame({ maxWidth, maxHeight }),
      )}
    />
  );

  if ('welcome' in props) {
    return (
      <VStack spacing={8} modifiers={page(props.welcome.link)}>
        {props.welcome.rows.map((flags, row) => (
          <HStack key={row} spacing={6}>
            {flags.map((flag) => picture(flag, FILL, FILL))}
          </HStack>
        ))}
        <Text modifiers={lettering(colours.heading, 'footnote', 1)}>{props.welcome.title}</Text>
      </VStack>
    );
  }

  const random = () => {
    const flag = props.random.deck[props.currentIso2]!;
    const Stack = wide ? HStack : VStack;
    return (
      <Stack spacing={wide ? 12 : 4} modifiers={page(flag.link)}>
        {picture(flag, FILL, FILL)}
        <VStack spacing={wide ? 12 : 4}>
          <Text modifiers={lettering(colours.heading, wide ? 'headline' : 'footnote', 2)}>{flag.name}</Text>
          {/* expo-widgets merges what a press returns into the props. */}
          <Button
            target="next"
            onPress={() => ({ currentIso2: flag.next })}
            modifiers={[buttonStyle('plain')]}
          >
            <Text
              modifiers={lettering(colours.onAccent, 'footnote', 1).concat(
                frame({ maxWidth: FILL, minHeight: 44 }),
                ground(colours.mint),
                cornerRadius(11),
              )}
            >
              {props.random.nextLabel}
            </Text>
          </Button>
        </VStack>
      </Stack>
    );
  };

  const daily = () => {
    const side = wide ? 46 : 36;
    const square = frame({ width: side, height: side });
    // Each open tile is cut from the flag, so no rendering mode can show what lies under the others.
    const tile = (row: number, column: number) => {
      const iso2 = props.daily.tiles[row * 3 + column];
      const stretched = frame({ width: 3 * side, height: 2 * side });
      const shift = offset({ x: (1 - column) * side, y: (0.5 - row) * side });
      const edge = border({ content: colours.outline, width: 1 });
      return iso2 ? (
        <Image
          key={column}
          assetName={`flag-${iso2}`}
          modifiers={bitmap.concat(stretched, shift, square, clipped(), edge)}
        />
      ) : (
        <Text
          key={column}
          modifiers={lettering(props.cover.ink, 'headline', 1).concat(square, ground(props.cover.ground))}
        >
          ?
        </Text>
      );
    };
    return (
      <VStack spacing={4} modifiers={page(props.daily.link)}>
        <Text modifiers={lettering(colours.heading, 'footnote', 1)}>{props.daily.title}</Text>
        <VStack spacing={2} modifiers={[accessibilityHidden()]}>
          {[0, 1].map((row) => (
            <HStack key={row} spacing={2}>
              {[0, 1, 2].map((column) => tile(row, column))}
            </HStack>
          ))}
        </VStack>
        <Text modifiers={lettering(colours.body, 'caption', 2)}>{props.daily.status}</Text>
      </VStack>
    );
  };

  const nemesis = () => (
    <VStack spacing={3} modifiers={page(props.nemesis.link)}>
      <Text modifiers={lettering(colours.heading, 'footnote', 1)}>{props.nemesis.title}</Text>
      {props.nemesis.rows.length === 0 ? (
        <Text modifiers={lettering(colours.body, 'caption', 3)}>{props.nemesis.emptyText}</Text>
      ) : (
        props.nemesis.rows.map((row) => (
          <HStack
            key={row.iso2}
            spacing={6}
            modifiers={[accessibilityElement(), accessibilityLabel(row.spoken)]}
          >
            {picture(row, 27, 18)}
            <Text modifiers={lettering(colours.body, 'caption', 1)}>{row.name}</Text>
            <Spacer minLength={0} />
            <Text modifiers={lettering(colours.coralText, 'caption', 1)}>{`${row.misses}×`}</Text>
          </HStack>
        ))
      )}
    </VStack>
  );

  return { random, daily, nemesis }[environment.configuration.mode]();
}
