function incrementCount(counts, key, amount) {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

function sumCounts(counts) {
  return [...counts.values()].reduce((sum, count) => sum + count, 0);
}

/** Counts what became of one file's records. An unparsed record is imported too, at low confidence. */
export class RecordTally {
  readCount = 0;
  /** @type {Map<string, number>} */
  unparsedTexts = new Map();
  /** @type {Map<string, number>} */
  skipReasons = new Map();

  /** @param {string} relativePath */
  constructor(relativePath) {
    this.relativePath = relativePath;
  }

  /** @param {{ skipReason?: string | null, unparsedText?: string | null }} outcome */
  addRecord({ skipReason, unparsedText }) {
    this.readCount += 1;
    if (skipReason) {
      this.markSkipped(skipReason, 1);
    } else if (unparsedText) {
      incrementCount(this.unparsedTexts, unparsedText, 1);
    }
  }

  /**
   * @param {string} reason
   * @param {number} recordCount Of the records already added.
   */
  markSkipped(reason, recordCount) {
    if (recordCount > 0) {
      incrementCount(this.skipReasons, reason, recordCount);
    }
  }

  get skippedCount() {
    return sumCounts(this.skipReasons);
  }

  get unparsedCount() {
    return sumCounts(this.unparsedTexts);
  }

  get importedCount() {
    return this.readCount - this.skippedCount;
  }
}
