import { segmentListSchema } from '../../../src/services/tileEncoding';
import { createSegment } from '../../support/segments';

/** Creates a tile as the API client returns it. */
export function createTileContent(segments = [createSegment()], etag = '"1"') {
  return { ...segmentListSchema.parse({ segments, is_sample: false }), etag };
}
