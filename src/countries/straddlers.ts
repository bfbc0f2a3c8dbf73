import type { Iso2 } from './types';

/** Countries with land on two continents, or that atlases put on different ones. No question asks for their continent. */
export const ON_TWO_CONTINENTS: Iso2[] = 'AM AZ CO CY EG GE ID KZ PA PG RU TL TR TT'.split(' ');
