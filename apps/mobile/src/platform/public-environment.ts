import type { PlanPeriod } from '@mood-habit-journal/domain';
import * as v from 'valibot';
import type { LegalUrls } from '../services/legal-urls';

interface PublicEnvironment {
  insightUrl: string;
  legalUrls: LegalUrls;
  productIds: Record<PlanPeriod, string>;
  bannerUnitIds: { ios: string; android: string };
}

const httpsUrlSchema = v.pipe(v.string(), v.regex(/^https:\/\/\S+$/));
const productIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9_.]*$/));
const adUnitIdSchema = v.pipe(v.string(), v.regex(/^ca-app-pub-\d+\/\d+$/));

export const publicVariablesSchema = v.object({
  EXPO_PUBLIC_INSIGHT_URL: httpsUrlSchema,
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
  EXPO_PUBLIC_MONTHLY_PRODUCT_ID: productIdSchema,
  EXPO_PUBLIC_YEARLY_PRODUCT_ID: productIdSchema,
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: adUnitIdSchema,
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: adUnitIdSchema,
});

/** Validates `variables`, and throws an error that names each missing or malformed one. */
export function parseVariables<Output>(
  schema: v.GenericSchema<unknown, Output>,
  variables: Record<string, string | undefined>,
): Output {
  const result = v.safeParse(schema, variables);
  if (result.success) {
    return result.output;
  }
  const lines = result.issues.map((issue) =>
    issue.input
      ? `${v.getDotPath(issue)} must match ${issue.expected}, received ${issue.received}`
      : `${v.getDotPath(issue)} is not set`,
  );
  throw new Error(`Invalid environment variables (see .env.example):\n${lines.join('\n')}`);
}

/** Returns the ids and URLs that were inlined into the bundle. */
export function readPublicEnvironment(): PublicEnvironment {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const variables = parseVariables(publicVariablesSchema, {
    EXPO_PUBLIC_INSIGHT_URL: process.env.EXPO_PUBLIC_INSIGHT_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_MONTHLY_PRODUCT_ID: process.env.EXPO_PUBLIC_MONTHLY_PRODUCT_ID,
    EXPO_PUBLIC_YEARLY_PRODUCT_ID: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID,
    EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
    EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
  });
  return {
    insightUrl: variables.EXPO_PUBLIC_INSIGHT_URL,
    legalUrls: {
      terms: variables.EXPO_PUBLIC_TERMS_URL,
      privacy: variables.EXPO_PUBLIC_PRIVACY_URL,
    },
    productIds: {
      monthly: variables.EXPO_PUBLIC_MONTHLY_PRODUCT_ID,
      yearly: variables.EXPO_PUBLIC_YEARLY_PRODUCT_ID,
    },
    bannerUnitIds: {
      ios: variables.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
      android: variables.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
    },
  };
}
