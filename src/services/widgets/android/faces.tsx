// The library calls these functions itself, outside React, so the compiler must leave them alone.
'use no memo';
import type { JSX, ReactNode } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { FLAG_IMAGES } from '@/countries/flagImages';
import type { WidgetFrame, WidgetMode, WidgetPicture } from '@/features/widget/types';
import { cover } from '@/theme/cover';
import type { Palette } from '@/theme/palette';
import { line, radius, size, space, typeScale, type TextVariant } from '@/theme/tokens';

export const NEXT_ACTION = 'NEXT';

interface Box {
  width: number;
  height: number;
}

interface FaceProps extends Box {
  frame: WidgetFrame;
  colours: Palette;
}

const hex = (colour: string): HexColor => colour as HexColor;
const lineHeight = (variant: TextVariant): number => typeScale[variant][1];
/** The library scales each picture to its box, and Android refuses a size of zero. */
const inside = (length: number, taken: number): number => Math.max(space.lg, length - 2 * space.sm - taken);

function lettering(variant: TextVariant, colour: string): TextWidgetStyle {
  return { fontSize: typeScale[variant][0], fontWeight: '800', color: hex(colour), textAlign: 'center' };
}

function Page(props: { colours: Palette; link: string; spoken: string[]; children: ReactNode }): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: props.link }}
      accessibilityLabel={props.spoken.join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        padding: space.sm,
        borderRadius: radius.card,
        backgroundColor: hex(props.colours.card),
      }}
    >
      {props.children}
    </FlexWidget>
  );
}

function Picture({ flag, box, colours }: { flag: WidgetPicture; box: Box; colours: Palette }): JSX.Element {
  const edge = flag.outlined ? line.thin : 0;
  const width = Math.min(box.width - 2 * edge, (box.height - 2 * edge) * flag.aspect);
  return (
    <FlexWidget style={{ padding: edge, borderWidth: edge, borderColor: hex(colours.outline) }}>
      <ImageWidget image={FLAG_IMAGES[flag.iso2]!} imageWidth={width} imageHeight={width / flag.aspect} />
    </FlexWidget>
  );
}

function RandomFace({ frame, colours, width, height }: FaceProps): JSX.Element {
  const { deck, nextLabel } = frame.random;
  const flag = deck[frame.currentIso2]!;
  const box = {
    width: inside(width, 0),
    height: inside(height, size.touch + 2 * lineHeight('tab') + space.sm),
  };
  return (
    <Page colours={colours} link={flag.link} spoken={[flag.name]}>
      <FlexWidget style={{ flex: 1, justifyContent: 'center' }}>
        <Picture flag={flag} box={box} colours={colours} />
      </FlexWidget>
      <TextWidget
        text={flag.name}
        maxLines={2}
        truncate="END"
        style={{ ...lettering('body', colours.heading), marginVertical: space.xs }}
      />
      <FlexWidget
        clickAction={NEXT_ACTION}
        clickActionData={{ currentIso2: flag.next }}
        accessibilityLabel={nextLabel}
        style={{
          width: 'match_parent',
          height: size.touch,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.button,
          backgroundColor: hex(colours.mint),
        }}
      >
        <TextWidget text={nextLabel} maxLines={1} style={lettering('button', colours.onAccent)} />
      </FlexWidget>
    </Page>
  );
}

function DailyFace({ frame, colours, width, height }: FaceProps): JSX.Element {
  const { title, status, link, tiles } = frame.daily;
  const side = Math.floor(Math.min(inside(width, 0) / 3, inside(height, 4 * lineHeight('tab')) / 2));
  const showing = tiles.find((iso2) => iso2 !== '');
  // The library flattens the widget into one picture, so what a tile covers never reaches the launcher.
  const covers = tiles.map((iso2, place) => (
    <FlexWidget
      key={place}
      style={{
        width: side,
        height: side,
        marginLeft: (place % 3) * side,
        marginTop: Math.floor(place / 3) * side,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: line.thin,
        borderColor: hex(colours.outline),
        backgroundColor: iso2 ? undefined : hex(cover.ground),
      }}
    >
      {!iso2 && <TextWidget text="?" allowFontScaling={false} style={lettering('row', cover.ink)} />}
    </FlexWidget>
  ));
  return (
    <Page colours={colours} link={link} spoken={[title, status]}>
      <TextWidget text={title} maxLines={2} style={lettering('group', colours.heading)} />
      <OverlapWidget style={{ width: 3 * side, height: 2 * side, marginVertical: space.xs }}>
        {showing && (
          <ImageWidget image={FLAG_IMAGES[showing]!} imageWidth={3 * side} imageHeight={2 * side} />
        )}
        {covers}
      </OverlapWidget>
      <TextWidget text={status} maxLines={2} style={lettering('tab', colours.body)} />
    </Page>
  );
}

function NemesisFace({ frame, colours, height }: FaceProps): JSX.Element {
  const { title, emptyText, link, rows } = frame.nemesis;
  const rowHeight = Math.min(size.thumb, inside(height, lineHeight('group')) / Math.max(1, rows.length));
  const box = { width: 1.5 * rowHeight, height: Math.max(space.sm, rowHeight - space.xs) };
  const spoken = rows.length > 0 ? rows.map((row) => row.spoken) : [emptyText];
  return (
    <Page colours={colours} link={link} spoken={[title, ...spoken]}>
      <TextWidget text={title} maxLines={1} style={lettering('group', colours.heading)} />
      {rows.length === 0 && <TextWidget text={emptyText} style={lettering('tab', colours.body)} />}
      {rows.map((row) => (
        <FlexWidget
          key={row.iso2}
          style={{ flexDirection: 'row', alignItems: 'center', width: 'match_parent', height: rowHeight }}
        >
          <FlexWidget style={{ width: box.width, alignItems: 'center' }}>
            <Picture flag={row} box={box} colours={colours} />
          </FlexWidget>
          <FlexWidget style={{ flex: 1, width: 0, marginHorizontal: space.xs }}>
            <TextWidget text={row.name} maxLines={1} truncate="END" style={lettering('tab', colours.body)} />
          </FlexWidget>
          <TextWidget text={`${row.misses}×`} style={lettering('tab', colours.coralText)} />
        </FlexWidget>
      ))}
    </Page>
  );
}

export const FACES: Record<WidgetMode, (props: FaceProps) => JSX.Element> = {
  random: RandomFace,
  daily: DailyFace,
  nemesis: NemesisFace,
};
