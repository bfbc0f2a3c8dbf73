import type { FlagPart } from '../../types';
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

export const shape = (colour: Shade, kind: Shape, place?: Place, box?: FlagPart): Part => ({
  kind,
  colour,
  place,
  box,
});

export const stars = (count: number, colour: Shade, place?: Place, box?: FlagPart): Part => ({
  ...shape(colour, 'stars', place, box),
  count,
});

export const picture = (kind: Picture, place?: Place, box?: FlagPart): Part => ({ kind, place, box });

export const edged = (edge: Edge, part: Part): Part => ({ ...part, edge });
