import { Directory, Paths } from 'expo-file-system';

/** Holds the copies that are handed to other apps. It is deleted with a user's files. */
export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}
