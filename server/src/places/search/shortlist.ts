import { PLACE_RESULTS } from '@sonaluna/domain';

/** The best towns offered so far, each once, at its highest score. */
export class Shortlist {
  scoreToBeat = -Infinity;
  private entries: { town: number; score: number }[] = [];

  get bestScore(): number {
    return this.entries[0]?.score ?? -Infinity;
  }

  get towns(): number[] {
    return this.entries.map(({ town }) => town);
  }

  offer(town: number, score: number): void {
    if (score <= this.scoreToBeat) return;
    if (this.entries.some((entry) => entry.town === town && entry.score >= score)) return;
    this.entries = [...this.entries.filter((entry) => entry.town !== town), { town, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, PLACE_RESULTS);
    this.scoreToBeat = this.entries[PLACE_RESULTS - 1]?.score ?? -Infinity;
  }
}
