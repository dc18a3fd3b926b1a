export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export const REVIEW_REPORT_REASONS = ['offensive', 'spam', 'personal_data', 'misleading'] as const;
export type ReviewReportReason = (typeof REVIEW_REPORT_REASONS)[number];
