import type { Design, Edge, Layout, Part, Picture, Place, Remark, Shade, Shape } from '../vocabulary';

type Detail = Part | Remark;

export function divided(layout: Layout, colours: Design['colours'], ...details: Detail[]): Design {
  return {
    layout,
    colours,
    parts: details.filter((detail) => typeof detail !== 'string'),
    remarks: details.filter((detail) => typeof detail === 'string'),
  };
}

export const plain = (colour: Shade, ...details: Detail[]): Design => divided('plain', [colour], ...details);

export const flat = (colours: Design['colours'], ...details: Detail[]): Design =>
  divided('flat', colours, ...details);

export const upright = (colours: Design['colours'], ...details: Detail[]): Design =>
  divided('upright', colours, ...details);

export const inTurn = (stripes: number, colours: Design['colours'], ...details: Detail[]): Design => ({
  ...flat(colours, ...details),
  stripes,
});

export const shape = (colour: Shade, kind: Shape, place?: Place): Part => ({ kind, colour, place });

export const stars = (count: number, colour: Shade, place?: Place): Part => ({
  ...shape(colour, 'stars', place),
  count,
});

export const picture = (kind: Picture, place?: Place): Part => ({ kind, place });

export const edged = (edge: Edge, part: Part): Part => ({ ...part, edge });
