/** Holds the positions of a fixed set of OSM nodes in 24 bytes each, a fraction of what a Map takes. */
export class NodePositionIndex {
  #sortedIds;
  #longitudes;
  #latitudes;

  /** @param {number[]} nodeIds May contain duplicates. */
  constructor(nodeIds) {
    this.#sortedIds = new Float64Array(nodeIds).sort();
    this.#longitudes = new Float64Array(nodeIds.length).fill(NaN);
    this.#latitudes = new Float64Array(nodeIds.length);
  }

  /**
   * Stores a node's position if its id is in the set.
   * @param {{ id: number, lon: number, lat: number }} node
   */
  addNode({ id, lon, lat }) {
    const index = this.#findIndex(id);
    if (index !== -1) {
      this.#longitudes[index] = lon;
      this.#latitudes[index] = lat;
    }
  }

  /**
   * @param {number} nodeId
   * @returns {number[] | null} Longitude and latitude, or null if the node was not added.
   */
  getPosition(nodeId) {
    const index = this.#findIndex(nodeId);
    if (index === -1 || Number.isNaN(this.#longitudes[index])) {
      return null;
    }
    return [this.#longitudes[index], this.#latitudes[index]];
  }

  #findIndex(nodeId) {
    let low = 0;
    let high = this.#sortedIds.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.#sortedIds[middle] < nodeId) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return this.#sortedIds[low] === nodeId ? low : -1;
  }
}
