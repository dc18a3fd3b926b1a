/** Every `error.code` that the API returns, with its HTTP status. The app has a text for each. */
export const ERROR_STATUSES = {
  // General
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  invalid_credentials: 401,
  account_suspended: 403,
  email_taken: 409,
  phone_taken: 409,
  email_released: 409,
  invalid_code: 400,
  name_required: 400,
  wrong_password: 403,
  phone_verification_required: 409,
  sms_unavailable: 409,

  // Businesses and catalogs
  invalid_image: 400,
  import_failed: 400,
  item_code_taken: 409,

  // Placement re-check
  lines_changed: 409,
  total_changed: 409,
  business_closed: 409,
  mode_unavailable: 409,
  outside_delivery_area: 409,
  below_minimum: 409,
  slot_unavailable: 409,
  payment_method_unavailable: 409,
  too_many_unpaid_orders: 409,
  idempotency_key_reused: 409,

  // Coupons
  coupon_unavailable: 409,
  coupon_code_taken: 409,

  // Orders and payments
  status_conflict: 409,
  payment_processing: 409,
  last_item_removal: 409,
  refund_exceeds_balance: 409,
  refund_in_flight: 409,
  refund_not_taken_over: 409,
  refund_taken_over: 409,
  provider_unavailable: 503,

  // Console and payouts
  problem_report_open: 409,
  already_resolved: 409,
  nothing_payable: 409,
  export_too_large: 409,

  // Reviews
  already_reviewed: 409,
  order_not_completed: 409,
  own_business_review: 403,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; [detail: string]: unknown };
}
