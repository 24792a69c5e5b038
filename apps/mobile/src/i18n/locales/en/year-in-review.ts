export const yearInReview = {};
