import * as z from 'zod';
import { kopecksOrZero, MAX_AMOUNT } from '../money';
import { LOAN_LIMITS } from './limits';

export const INDUSTRIES = [
  'wholesale',
  'retail',
  'ecommerce',
  'manufacturing',
  'construction',
  'transport',
  'agriculture',
  'hospitality',
  'it',
  'realEstate',
  'health',
  'education',
  'businessServices',
  'consumerServices',
  'other',
] as const;
export type Industry = (typeof INDUSTRIES)[number];

/** The tax service's codes, with which an INN begins. */
// prettier-ignore
export const REGIONS = [
  '01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12', '13', '14', '15', '16', '17',
  '18', '19', '20', '21', '22', '23', '24', '25', '26', '27', '28', '29', '30', '31', '32', '33', '34',
  '35', '36', '37', '38', '39', '40', '41', '42', '43', '44', '45', '46', '47', '48', '49', '50', '51',
  '52', '53', '54', '55', '56', '57', '58', '59', '60', '61', '62', '63', '64', '65', '66', '67', '68',
  '69', '70', '71', '72', '73', '74', '75', '76', '77', '78', '79', '83', '86', '87', '89', 'other',
] as const;
export type Region = (typeof REGIONS)[number];

/** Where a taxpayer was first registered, which is most often where it works. */
export const regionOfInn = (inn: string): Region | undefined => REGIONS.find((code) => inn.startsWith(code));

export const financialsInput = z.object({
  annualRevenue: kopecksOrZero,
  annualProfit: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT),
  debt: kopecksOrZero,
  yearsInBusiness: z.int().min(0).max(LOAN_LIMITS.yearsInBusiness),
});

export const declaredInput = financialsInput.extend({
  industry: z.enum(INDUSTRIES),
  region: z.enum(REGIONS),
});

/** What a borrower says of its business in an application. Nobody has checked it. */
export type Declared = z.output<typeof declaredInput>;
