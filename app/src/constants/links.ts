/** Empty in the web build, which its API serves from the same origin. */
export const API_ADDRESS = process.env.EXPO_PUBLIC_API_URL ?? '';

export const GEONAMES_LINK = 'https://www.geonames.org';
export const GEONAMES_LICENCE_LINK = 'https://creativecommons.org/licenses/by/4.0/';
