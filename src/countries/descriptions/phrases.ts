import type { ParseKeys, TFunction } from 'i18next';

import { isStriped, type Design, type Part } from './vocabulary';

function colourList({ colours }: Design, t: TFunction): string {
  const names = colours.map((colour) => t(`flag.colour.${colour}.name`));
  return t('flag.list', { first: names.slice(0, -1).join(t('flag.comma')), last: names.at(-1) });
}

/** The background's colours, in order: "red, white and green from the top". */
export function colourPhrase(design: Design, t: TFunction): string {
  const [first, second] = design.colours;
  if (design.stripes) return t('flag.order.inTurn', { colours: colourList(design, t) });
  switch (design.layout) {
    case 'plain':
    case 'pennants':
      return t(`flag.layout.${design.layout}`, { colour: first });
    case 'slanting':
      return t('flag.order.upright', { colours: colourList(design, t) });
    case 'parted':
    case 'diagonal':
    case 'triangles':
      return t(`flag.order.${design.layout}`, { first, second });
    default:
      return t(`flag.order.${design.layout}`, { colours: colourList(design, t) });
  }
}

/** How the background is divided: "flat stripes", "a red background". */
export function layoutPhrase(design: Design, t: TFunction): string {
  const { layout, colours } = design;
  return layout === 'parted' ? colourPhrase(design, t) : t(`flag.layout.${layout}`, { colour: colours[0] });
}

/** The background in full: "3 flat stripes: red, white and green from the top". */
export function backgroundPhrase(design: Design, t: TFunction): string {
  const { layout, stripes, colours } = design;
  if (colours.length === 1 || layout === 'parted') return colourPhrase(design, t);
  return t('flag.background', {
    layout: isStriped(layout)
      ? t(`flag.stripes.${layout}`, { count: stripes ?? colours.length })
      : layoutPhrase(design, t),
    colours: colourPhrase(design, t),
  });
}

/** "a blue triangle on the left". Each noun's translation picks the form of the colour that agrees with it. */
export function partPhrase({ kind, colour, count, edge, place }: Part, t: TFunction): string {
  const bare = colour
    ? t(`flag.shape.${kind}` as ParseKeys, { colour, count })
    : t(`flag.picture.${kind}` as ParseKeys);
  const part = place ? t(`flag.place.${place}`, { part: bare }) : bare;
  return edge ? t(`flag.edge.${edge}`, { part }) : part;
}
