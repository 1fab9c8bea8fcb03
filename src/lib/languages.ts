export const LANGUAGES = ['eu', 'es', 'fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DIRECTIONS = ['eu-es', 'es-eu', 'eu-fr', 'fr-eu', 'eu-en', 'en-eu'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export function isDirection(value: unknown): value is Direction {
  return DIRECTIONS.some((direction) => direction === value);
}

export function getSourceLanguage(direction: Direction): Language {
  return direction.slice(0, 2) as Language;
}

export function getTargetLanguage(direction: Direction): Language {
  return direction.slice(3) as Language;
}

export function reverseDirection(direction: Direction): Direction {
  return `${getTargetLanguage(direction)}-${getSourceLanguage(direction)}` as Direction;
}
