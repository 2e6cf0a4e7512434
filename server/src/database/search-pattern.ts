import { foldSearchText } from '@kilopost/domain';

/** Returns the LIKE pattern that finds `searchText`, taken literally, in a `search_text` column. */
export function toSearchPattern(searchText: string): string {
  return `%${foldSearchText(searchText).replace(/[\\%_]/g, '\\$&')}%`;
}
