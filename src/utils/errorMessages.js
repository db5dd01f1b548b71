const ERROR_MESSAGES = {
  offline: "You're offline. Check your connection and try again.",
  timeout: 'That took too long. Please try again.',
  throttled: 'That was a lot at once. Wait a moment and try again.',
  service_unavailable:
    "Moonquill isn't available right now. Please try again in a few minutes.",
  not_found: "We couldn't find that. It may have been deleted.",
  validation_error: "Something doesn't look right. Check it and try again.",
  payload_too_large: 'That file is too large. Please choose a smaller one.',
  mail_unavailable: "We couldn't send the e-mail just now. Please try again.",
  resend_throttled: 'We sent a code a moment ago. Please check your e-mail.',
  code_invalid: 'That code is wrong or has expired.',
  too_many_attempts: 'Too many tries. Please wait before trying again.',
  cast_limit: 'Your cast is full. Remove someone to make room.',
  photo_invalid: "We couldn't read that photo. Please try another one.",
  audio_invalid: "We couldn't read that recording. Please try again.",
  audio_too_long: 'That recording is too long. Keep it under a minute.',
  no_speech: "We didn't hear anything. Try again a little closer.",
  flagged: "Let's try a different idea",
  language_unsupported:
    'Moonquill writes in English for now. Please try your idea in English.',
  regeneration_limit: "That's all the new outlines for this idea.",
  insufficient_credits: "You don't have enough credits for this book.",
  book_not_failed: 'This book is already on its way.',
  book_not_ready: "This book isn't ready yet.",
  receipt_invalid:
    "The store couldn't confirm that purchase. If you were charged, try Restore purchases.",
  receipt_already_used: 'That purchase belongs to another Moonquill account.',
};

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** Returns the wording that users see for `error`, or null when there is no error. */
export const getErrorMessage = error =>
  error ? (ERROR_MESSAGES[error.code] ?? FALLBACK_MESSAGE) : null;

/** Returns whether `error` means that no response arrived. */
export const isConnectionError = error =>
  error?.code === 'offline' || error?.code === 'timeout';
