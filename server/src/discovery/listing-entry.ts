import { type BusinessSummary, businessSummarySchema } from '@freguesia/core/api/businesses';
import type { Category } from '@freguesia/core/categories';
import { MINUTE_MS } from '@freguesia/core/durations';
import { normalizeSearchText } from '@freguesia/core/search-text';
import { presentBusinessSummary } from '../businesses/present-business';
import type { BusinessRow } from '../businesses/tables';
import { toUnitVector, type UnitVector } from './unit-vector';

/** One version of a business, with what filtering and ranking need computed in advance. */
export class ListingEntry {
  readonly id: string;
  readonly name: string;
  readonly searchName: string;
  readonly category: Category;
  readonly position: UnitVector;
  private summary: BusinessSummary | null = null;
  private validFromMs = 0;
  private validUntilMs = 0;

  constructor(private readonly business: BusinessRow) {
    this.id = business.id;
    this.name = business.name;
    this.searchName = normalizeSearchText(business.name);
    this.category = business.category;
    this.position = toUnitVector(business);
  }

  /** Cached between the instants when the open status can change: each minute, and the end of a pause. */
  getSummary(nowMs: number): BusinessSummary {
    if (this.summary && this.validFromMs <= nowMs && nowMs < this.validUntilMs) return this.summary;

    this.validFromMs = nowMs - (nowMs % MINUTE_MS);
    this.validUntilMs = this.validFromMs + MINUTE_MS;
    const reopenAtMs = this.business.reopenAt?.getTime() ?? 0;
    if (reopenAtMs > nowMs) this.validUntilMs = Math.min(this.validUntilMs, reopenAtMs);
    else this.validFromMs = Math.max(this.validFromMs, reopenAtMs);
    this.summary = businessSummarySchema.parse(presentBusinessSummary(this.business, new Date(nowMs)));
    return this.summary;
  }
}
