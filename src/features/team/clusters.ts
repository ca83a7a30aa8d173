import { point } from "@turf/helpers";
import Supercluster from "supercluster";

import type { TeamMember } from "@/api/generated";
import { computeDistanceM, type Position } from "@/lib/geometry";
import type { MapRegion } from "@/lib/mapRegion";

import { getPinStatus, PIN_STATUSES } from "./memberStatus";

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 34;
const MAX_ZOOM = 20;
/** Members closer than this may still share a pin after the map has zoomed in on them. */
const MIN_SEPARABLE_DISTANCE_M = 100;

export type LocatedMember = TeamMember & Position;
/** The members that share one pin. All have the same `PinStatus`. */
export type Cluster = [LocatedMember, ...LocatedMember[]];

export function hasPosition(member: TeamMember): member is LocatedMember {
  return member.lat !== null && member.lng !== null;
}

/** Rounds down, since clustering at a closer zoom than the map's would leave pins overlapping. */
function computeZoom(region: MapRegion, mapWidth: number): number {
  const zoom = Math.floor(Math.log2((360 / region.lngDelta) * (mapWidth / TILE_SIZE)));
  return Math.min(Math.max(zoom, 0), MAX_ZOOM);
}

function groupNeighbors(members: LocatedMember[], region: MapRegion, zoom: number): Cluster[] {
  const { lat, lng, latDelta, lngDelta } = region;
  // Each ping rebuilds the index, so it holds only the zoom level on screen.
  const index = new Supercluster<{ member: LocatedMember }, object>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
  }).load(members.map((member) => point([member.lng, member.lat], { member })));

  // The bounds are twice the region's size, so that panning reveals pins that are already drawn.
  return index
    .getClusters([lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta], zoom)
    .map(({ properties }): Cluster => {
      if ("member" in properties) return [properties.member];
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return leaves.map((leaf) => leaf.properties.member) as Cluster;
    });
}

/** Clusters each pin colour separately, so that a red pin never disappears into a green cluster. */
export function clusterMembers(
  members: LocatedMember[],
  region: MapRegion,
  mapWidth: number,
): Cluster[] {
  const zoom = computeZoom(region, mapWidth);
  return PIN_STATUSES.flatMap((status) => {
    const sameStatusMembers = members.filter((member) => getPinStatus(member) === status);
    return groupNeighbors(sameStatusMembers, region, zoom);
  });
}

export function computeCenter(cluster: Cluster): Position {
  return {
    lat: cluster.reduce((sum, { lat }) => sum + lat, 0) / cluster.length,
    lng: cluster.reduce((sum, { lng }) => sum + lng, 0) / cluster.length,
  };
}

export function isSeparable([first, ...others]: Cluster): boolean {
  return others.some((member) => computeDistanceM(first, member) >= MIN_SEPARABLE_DISTANCE_M);
}
