/** How well one name matches the query. */
export interface Match {
  /** The sum of weight × similarity over the matched query tokens: 1 if all match exactly. */
  score: number;
  /** One bit for each matched token of the query. */
  tokenMask: number;
  /** One bit for each matched word of the name. */
  wordMask: number;
}

/** Accumulates a Match for each name id in typed arrays, since a common word touches over 10,000 names. */
export class MatchTable {
  matchedNameIds: number[] = [];
  bestScore = 0;
  private readonly scores: Float32Array;
  private readonly tokenMasks: Uint16Array;
  private readonly wordMasks: Uint16Array;

  constructor(nameCount: number) {
    this.scores = new Float32Array(nameCount);
    this.tokenMasks = new Uint16Array(nameCount);
    this.wordMasks = new Uint16Array(nameCount);
  }

  clear(): void {
    for (const values of [this.scores, this.tokenMasks, this.wordMasks]) values.fill(0);
    this.matchedNameIds = [];
    this.bestScore = 0;
  }

  /** Adds `score` to the name, unless one of the tokens or words is matched already. */
  addScore(nameId: number, score: number, tokenMask: number, wordMask: number): void {
    const match = this.getMatch(nameId);
    if (match.tokenMask & tokenMask || match.wordMask & wordMask) return;
    if (match.tokenMask === 0) this.matchedNameIds.push(nameId);
    this.scores[nameId] = match.score + score;
    this.tokenMasks[nameId] = match.tokenMask | tokenMask;
    this.wordMasks[nameId] = match.wordMask | wordMask;
    if (match.score + score > this.bestScore) this.bestScore = match.score + score;
  }

  getMatch(nameId: number): Match {
    return {
      score: this.scores[nameId] ?? 0,
      tokenMask: this.tokenMasks[nameId] ?? 0,
      wordMask: this.wordMasks[nameId] ?? 0,
    };
  }
}
