/**
 * Generated from server/openapi.json by `npm run generate:api`.
 */
export type ErrorBodyDetails = {[key: string]: unknown};

export interface ErrorBody {
  code: string;
  message: string;
  details: ErrorBodyDetails;
}

export interface PaginationMetadata {
  /** Total number of items. */
  total?: number;
  /** Total number of pages. */
  total_pages?: number;
  /** First available page number. */
  first_page?: number;
  /** Last available page number. */
  last_page?: number;
  /** Current page number. */
  page?: number;
  /** Previous page number. */
  previous_page?: number;
  /** Next page number. */
  next_page?: number;
}

export interface OtpRequest {
  msisdn: string;
}

export interface OtpChallenge {
  resendAt: string;
  expiresAt: string;
}

export type DeviceDescriptionPlatform = typeof DeviceDescriptionPlatform[keyof typeof DeviceDescriptionPlatform];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeviceDescriptionPlatform = {
  android: 'android',
  ios: 'ios',
  web: 'web',
} as const;

export interface DeviceDescription {
  /**
   * @minLength 1
   * @maxLength 64
   */
  id: string;
  platform: DeviceDescriptionPlatform;
  /**
   * @minLength 1
   * @maxLength 100
   */
  name: string;
}

export interface VerifyRequest {
  msisdn: string;
  otp: string;
  device: DeviceDescription;
}

export interface Tokens {
  accountId: string;
  accessToken: string;
  refreshToken: string;
}

export interface RefreshRequest {
  /**
   * @minLength 1
   * @maxLength 500
   */
  refreshToken: string;
}

export interface Readiness {
  database: boolean;
  redis: boolean;
}

export type SourceType = typeof SourceType[keyof typeof SourceType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SourceType = {
  cashback: 'cashback',
  phone_balance: 'phone_balance',
  wallet: 'wallet',
} as const;

export interface Source {
  type: SourceType;
  msisdn?: string;
}

export type DestinationType = typeof DestinationType[keyof typeof DestinationType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DestinationType = {
  phone_balance: 'phone_balance',
  provider: 'provider',
  wallet: 'wallet',
} as const;

/**
 * @maxLength 10
 */
export type DestinationFieldValues = {[key: string]: string};

export interface Destination {
  type: DestinationType;
  /**
   * @minLength 1
   * @maxLength 64
   */
  providerId?: string;
  /** @maxLength 10 */
  fieldValues?: DestinationFieldValues;
  msisdn?: string;
}

export type TransactionKind = typeof TransactionKind[keyof typeof TransactionKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionKind = {
  payment: 'payment',
  qr: 'qr',
  topup_in: 'topup_in',
  topup_out: 'topup_out',
  card_transfer: 'card_transfer',
  foreign_transfer: 'foreign_transfer',
  wallet_transfer: 'wallet_transfer',
  cashback: 'cashback',
  fine: 'fine',
} as const;

export type TransactionCategory = typeof TransactionCategory[keyof typeof TransactionCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionCategory = {
  mobile: 'mobile',
  internet: 'internet',
  phone: 'phone',
  utilities: 'utilities',
  fines: 'fines',
  other: 'other',
  shopping: 'shopping',
  transfers: 'transfers',
} as const;

export type TransactionDirection = typeof TransactionDirection[keyof typeof TransactionDirection];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionDirection = {
  in: 'in',
  out: 'out',
} as const;

export type TransactionAccountNumber = string | null;

export type TransactionHolderName = string | null;

export type TransactionProviderId = string | null;

export type TransactionTemplateId = string | null;

export type TransactionStatus = typeof TransactionStatus[keyof typeof TransactionStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionStatus = {
  pending: 'pending',
  success: 'success',
  failed: 'failed',
  reversed: 'reversed',
} as const;

export type TransactionFailureReason = string | null;

export type TransactionReceiptNo = string | null;

export type TransactionWalletBalanceAfter = string | null;

export interface Transaction {
  id: string;
  source: Source;
  destination: Destination;
  kind: TransactionKind;
  category: TransactionCategory;
  direction: TransactionDirection;
  counterparty: string;
  accountNumber: TransactionAccountNumber;
  holderName: TransactionHolderName;
  amount: string;
  fee: string;
  total: string;
  cashback: string;
  currency: string;
  walletId: string;
  providerId: TransactionProviderId;
  templateId: TransactionTemplateId;
  status: TransactionStatus;
  readonly failureReason: TransactionFailureReason;
  receiptNo: TransactionReceiptNo;
  walletBalanceAfter: TransactionWalletBalanceAfter;
  createdAt: string;
}

export type HistoryPageNextCursor = string | null;

export interface HistoryPage {
  nextCursor: HistoryPageNextCursor;
  items: Transaction[];
}

export interface TariffFee {
  amount: string;
  dueOn: string;
}

export type LineLabel = string | null;

export type LineNextFee = TariffFee | null;

export interface Line {
  msisdn: string;
  accountId: string;
  label: LineLabel;
  isPrimary: boolean;
  tariffName: string;
  phoneBalance: string;
  nextFee: LineNextFee;
  updatedAt: string;
  isStale: boolean;
}

export type PackageType = typeof PackageType[keyof typeof PackageType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PackageType = {
  data: 'data',
  voice: 'voice',
  sms: 'sms',
} as const;

export type PackageTotal = number | null;

export type PackageRemaining = number | null;

export interface Package {
  id: string;
  type: PackageType;
  total: PackageTotal;
  remaining: PackageRemaining;
  unit: string;
  expiresAt: string;
}

export interface Wallet {
  id: string;
  readonly accountId: string;
  balance: string;
  cashbackBalance: string;
  readonly currency: string;
}

export interface Home {
  line: Line;
  packages: Package[];
  wallet: Wallet;
}

export interface PackageList {
  msisdn: string;
  items: Package[];
  updatedAt: string;
  isStale: boolean;
}

export interface QuoteRequest {
  source: Source;
  destination: Destination;
  amount: string;
}

export type QuoteKind = typeof QuoteKind[keyof typeof QuoteKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuoteKind = {
  payment: 'payment',
  qr: 'qr',
  topup_in: 'topup_in',
  topup_out: 'topup_out',
  card_transfer: 'card_transfer',
  foreign_transfer: 'foreign_transfer',
  wallet_transfer: 'wallet_transfer',
  cashback: 'cashback',
  fine: 'fine',
} as const;

export type QuoteCategory = typeof QuoteCategory[keyof typeof QuoteCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuoteCategory = {
  mobile: 'mobile',
  internet: 'internet',
  phone: 'phone',
  utilities: 'utilities',
  fines: 'fines',
  other: 'other',
  shopping: 'shopping',
  transfers: 'transfers',
} as const;

export type QuoteDirection = typeof QuoteDirection[keyof typeof QuoteDirection];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuoteDirection = {
  in: 'in',
  out: 'out',
} as const;

export type QuoteAccountNumber = string | null;

export type QuoteHolderName = string | null;

export type QuoteDuplicatePaidAt = string | null;

export interface Quote {
  id: string;
  source: Source;
  destination: Destination;
  kind: QuoteKind;
  category: QuoteCategory;
  direction: QuoteDirection;
  counterparty: string;
  accountNumber: QuoteAccountNumber;
  holderName: QuoteHolderName;
  amount: string;
  fee: string;
  total: string;
  cashback: string;
  currency: string;
  expiresAt: string;
  requiresOtp: boolean;
  requiresPin: boolean;
  shortfall: string;
  duplicatePaidAt: QuoteDuplicatePaidAt;
}

export type QuoteCancellationTransaction = Transaction | null;

export interface QuoteCancellation {
  transaction: QuoteCancellationTransaction;
}

export interface PaymentRequest {
  quoteId: string;
  otp?: string;
}

export type ProviderFieldInputType = typeof ProviderFieldInputType[keyof typeof ProviderFieldInputType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProviderFieldInputType = {
  digits: 'digits',
  text: 'text',
  phone: 'phone',
} as const;

export interface ProviderField {
  key: string;
  label: string;
  regex: string;
  inputType: ProviderFieldInputType;
  example: string;
}

export type ProviderCategory = typeof ProviderCategory[keyof typeof ProviderCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProviderCategory = {
  mobile: 'mobile',
  internet: 'internet',
  phone: 'phone',
  utilities: 'utilities',
  fines: 'fines',
  other: 'other',
} as const;

export interface Provider {
  id: string;
  name: string;
  category: ProviderCategory;
  fields: ProviderField[];
  cashbackPercent: string;
  minAmount: string;
  maxAmount: string;
}

/**
 * @maxLength 10
 */
export type AccountLookupRequestFieldValues = {[key: string]: string};

export interface AccountLookupRequest {
  /** @maxLength 10 */
  fieldValues: AccountLookupRequestFieldValues;
}

export type ProviderAccountHolderName = string | null;

export type ProviderAccountAmountDue = string | null;

export interface ProviderAccount {
  holderName: ProviderAccountHolderName;
  amountDue: ProviderAccountAmountDue;
}

export type TransactionEventStatus = typeof TransactionEventStatus[keyof typeof TransactionEventStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionEventStatus = {
  pending: 'pending',
  success: 'success',
  failed: 'failed',
  reversed: 'reversed',
} as const;

export interface TransactionEvent {
  id: string;
  status: TransactionEventStatus;
}

/**
 * Unprocessable Entity
 */
export type UnprocessableEntityResponse = ErrorBody;

/**
 * Default error response
 */
export type DefaultErrorResponse = ErrorBody;

export type GetHistoryParams = {
cursor?: string;
};

export type GetHomeParams = {
/**
 * Defaults to the primary line.
 */
msisdn?: string;
};

export type SubmitPaymentHeaders = {
/**
 * @minLength 1
 * @maxLength 100
 */
'Idempotency-Key': string;
};

