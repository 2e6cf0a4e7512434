import { foldSearchText, type Stop, type StopInput } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { toSearchPattern } from '../../database/search-pattern';
import { computeSha256 } from '../../hash';

const MAX_SEARCH_RESULT_COUNT = 20;

export function getSiteId({ name, address }: Stop): string {
  return computeSha256(JSON.stringify([name, address]));
}

export async function saveSites(
  transaction: Database,
  stops: Stop[],
  lastUsedAt: string,
): Promise<void> {
  const stopsBySiteId = new Map(stops.map(stop => [getSiteId(stop), stop]));
  const sites = [...stopsBySiteId]
    .map(([id, stop]) => ({
      id,
      searchText: foldSearchText(`${stop.name} ${stop.address}`),
      lastUsedAt,
    }))
    // Transactions that lock rows in the same sequence cannot deadlock.
    .sort((first, second) => first.id.localeCompare(second.id));
  await transaction
    .insertInto('sites')
    .values(sites)
    .onConflict(conflict => conflict.column('id').doUpdateSet({ lastUsedAt }))
    .execute();
}

/** Returns the latest stop at each matching site, the most recently used site first. */
export function searchStops(database: Database, searchText: string): Promise<StopInput[]> {
  return database
    .selectFrom('sites')
    .crossJoinLateral(builder =>
      builder
        .selectFrom('stops')
        .innerJoin('legs', 'legs.id', 'stops.legId')
        .innerJoin('orders', 'orders.id', 'legs.orderId')
        .select(['stops.id', 'type', 'name', 'address', 'contactRole', 'lat', 'lng'])
        .select(['radiusM', 'minPhotos', 'signatureRequired'])
        .whereRef('stops.siteId', '=', 'sites.id')
        .where('orders.status', '!=', 'cancelled')
        .orderBy('stops.insertionIndex', 'desc')
        .limit(1)
        .as('latestStop'),
    )
    .selectAll('latestStop')
    .where('sites.searchText', 'like', toSearchPattern(searchText))
    .orderBy('sites.lastUsedAt', 'desc')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}
