/** A word in any of the app's languages that are written in Latin letters. */
export const WORD = /[A-Za-zÀ-ÖØ-öø-įĲ-ž]+/g;
