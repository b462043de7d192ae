import { z } from 'zod';
import { entitlementSchema, receiptSchema } from './entitlement.schema';
import {
  isValidLearnerText,
  MAX_LEARNER_TEXT_LENGTH,
  normalizeLearnerText,
} from './learner-text.rules';
import {
  japaneseLineSchema,
  MAX_LEARNER_TURNS,
  practiceResultSchema,
  turnSchema,
} from './practice.schema';

export const FUNCTIONS_REGION = 'asia-northeast1';
export const MAX_REFUNDED_SESSION_COUNT = 100;
export const REPORT_REASONS = ['offensive', 'incorrect-japanese', 'off-topic', 'other'] as const;

const learnerTextSchema = z
  .string()
  .refine(isValidLearnerText, `Expected 1 to ${MAX_LEARNER_TEXT_LENGTH} characters`)
  .transform(normalizeLearnerText);

/** The Firebase SDKs send a missing argument or an undefined field as null. */
export const CALLABLE_SCHEMAS = {
  startPractice: {
    input: z.object({
      subSceneId: z.string().min(1).max(100),
      sessionId: z.uuid().nullish(),
      localDate: z.iso.date().nullish(),
      refundedSessionIds: z.array(z.uuid()).max(MAX_REFUNDED_SESSION_COUNT).nullish(),
      variationIndex: z.int().min(0).nullish(),
    }),
    output: z.object({
      sessionId: z.uuid(),
      openingMessage: japaneseLineSchema,
      entitlement: entitlementSchema,
    }),
  },
  sendTurn: {
    input: z.object({
      sessionId: z.string().min(1).max(100),
      text: learnerTextSchema,
      turnIndex: z.int().min(0).nullish(),
    }),
    output: turnSchema,
  },
  endPractice: {
    input: z.object({
      sessionId: z.string().min(1).max(100),
      turnCount: z.int().min(0).max(MAX_LEARNER_TURNS).nullish(),
    }),
    output: practiceResultSchema,
  },
  checkEntitlement: {
    input: z.object({ receipts: z.array(receiptSchema).max(10).nullish() }).nullish(),
    output: entitlementSchema,
  },
  reportReply: {
    input: z.object({
      sessionId: z.string().min(1).max(100),
      turnIndex: z.int().min(0),
      reason: z.string().trim().min(1).max(200),
    }),
    output: z.null(),
  },
  deleteUserData: { input: z.unknown(), output: z.null() },
} as const;

type CallableSchemas = typeof CALLABLE_SCHEMAS;
export type CallableName = keyof CallableSchemas;
export type CallableInput<Name extends CallableName> = z.infer<CallableSchemas[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.infer<CallableSchemas[Name]['output']>;
export type ReportReason = (typeof REPORT_REASONS)[number];
