import {
  getDetailZoom,
  getViewportRectangle,
  MAX_MAP_ZOOM,
  projectPosition
} from "@fyraften/domain";
import Supercluster from "supercluster";

export const MAX_MOUNTED_MARKER_COUNT = 80;

// In points. Exceeds a pin's diameter also at half a zoom level below the clusters' own level.
const CLUSTER_RADIUS = 56;
// In points. Exceeds half of the largest pin.
const VIEWPORT_MARGIN = 44;
const WHOLE_WORLD = [-180, -85, 180, 85];

/**
 * Clusters `venues`. A marker is `{ id, x, y, venues, isSeparable }`, where `isSeparable` says that
 * zooming in splits it. Each marker is built once, so callers can compare markers by identity.
 */
export function createMarkerIndex(venues) {
  const clusters = new Supercluster({ radius: CLUSTER_RADIUS, extent: 256, maxZoom: MAX_MAP_ZOOM });
  clusters.load(venues.map(createPointFeature));
  const markersByZoom = new Map();

  function createMarker(feature) {
    const clusterId = feature.properties.cluster_id;
    const isCluster = clusterId !== undefined;
    const leaves = isCluster ? clusters.getLeaves(clusterId, Infinity) : [feature];
    const markerVenues = leaves.map((leaf) => leaf.properties.venue);
    const [lng, lat] = feature.geometry.coordinates;
    return {
      id: `${markerVenues[0].id}/${markerVenues.length}`,
      ...projectPosition({ lat, lng }),
      venues: markerVenues,
      isSeparable: isCluster && clusters.getClusterExpansionZoom(clusterId) <= MAX_MAP_ZOOM
    };
  }

  function getMarkers(zoom) {
    if (!markersByZoom.has(zoom))
      markersByZoom.set(zoom, clusters.getClusters(WHOLE_WORLD, zoom).map(createMarker));
    return markersByZoom.get(zoom);
  }

  /** Returns the markers in and near `viewport`, from a lower zoom level if they are too many. */
  function getVisibleMarkers(viewport, zoom = getDetailZoom(viewport.resolution)) {
    const { left, top, right, bottom } = getViewportRectangle(viewport, VIEWPORT_MARGIN);
    const markers = getMarkers(zoom).filter(
      ({ x, y }) => x >= left && x <= right && y >= top && y <= bottom
    );
    return markers.length > MAX_MOUNTED_MARKER_COUNT
      ? getVisibleMarkers(viewport, zoom - 1)
      : markers;
  }

  return { getVisibleMarkers };
}

function createPointFeature(venue) {
  return {
    type: "Feature",
    properties: { venue },
    geometry: { type: "Point", coordinates: [venue.lng, venue.lat] }
  };
}
