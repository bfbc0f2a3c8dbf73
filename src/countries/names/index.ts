export { countriesByName } from './alphabet';
export { matchTypedName, placeOutside } from './meaning';
export { enteredCountry, findCountries, type Match, searchCountries } from './search';
