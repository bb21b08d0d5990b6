/**
 * Generated from server/openapi.json by `npm run generate:api`.
 */
import {
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  AccountLookupRequest,
  AccountRecovery,
  AccountRecoveryRequest,
  AutoTopUp,
  AutoTopUpRequest,
  BlockedCaller,
  CallLogPage,
  Card,
  CardConfirmation,
  CardTokenRequest,
  CellularCallBatch,
  ChatMessage,
  ClosureStatus,
  ContactHashes,
  DefaultErrorResponse,
  DeviceList,
  Discoverability,
  EmailAddress,
  EmailConfirmation,
  ExchangePointsHeaders,
  ExchangeRequest,
  FineSearch,
  Forecast,
  GetCashbackHistoryParams,
  GetHistoryParams,
  GetHomeParams,
  GetStatementParams,
  GetUsageParams,
  HistoryPage,
  Home,
  Line,
  LineGrantList,
  LineLabel,
  LineList,
  LinkOtpRequest,
  LinkRequest,
  ListCallsParams,
  ListNotificationsParams,
  ListPointsEntriesParams,
  ListScheduleRunsParams,
  ListThreadMessagesParams,
  MerchantBill,
  MerchantLookupRequest,
  MessageDraft,
  NotificationPage,
  NotificationReadRequest,
  OtpChallenge,
  OtpRequest,
  PackageList,
  PaymentRequest,
  PhotoFile,
  PinChange,
  PinRequest,
  PinReset,
  PinResetRequest,
  PinStatus,
  PointsCredit,
  PointsCreditResult,
  PointsEntryPage,
  PointsExchange,
  Profile,
  ProfileChange,
  Provider,
  ProviderAccount,
  PushToken,
  Quote,
  QuoteCancellation,
  QuoteRequest,
  Readiness,
  RecentRecipient,
  Recipient,
  RecipientLookupRequest,
  RefreshRequest,
  Refund,
  RefundRequest,
  ResolutionRequest,
  Restriction,
  RewardList,
  Schedule,
  ScheduleRequest,
  ScheduleRunPage,
  ScheduleTerms,
  SearchFinesParams,
  SessionRevocation,
  SessionRevocationRequest,
  Statement,
  SubmitPaymentHeaders,
  SubmitTransferHeaders,
  Template,
  TemplateRequest,
  ThreadHistory,
  Tokens,
  Transaction,
  TransactionPage,
  TransferRequest,
  UnprocessableEntityResponse,
  UnsettledTransaction,
  UploadChatPhotoParams,
  UploadedPhoto,
  Usage,
  Vehicle,
  VerifyRequest,
  WaitingThread
} from './endpoints.schemas';

import { sendRequest } from '../client';
import type { ErrorType } from '../client';


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



export const requestOtp = (
    otpRequest: OtpRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<OtpChallenge>(
      {url: `/auth/otp`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: otpRequest, signal
    },
      options);
    }
  


export const getRequestOtpMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestOtp>>, TError,{data: OtpRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestOtp>>, TError,{data: OtpRequest}, TContext> => {

const mutationKey = ['requestOtp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestOtp>>, {data: OtpRequest}> = (props) => {
          const {data} = props ?? {};

          return  requestOtp(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RequestOtpMutationResult = NonNullable<Awaited<ReturnType<typeof requestOtp>>>
    export type RequestOtpMutationBody = OtpRequest
    export type RequestOtpMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useRequestOtp = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestOtp>>, TError,{data: OtpRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestOtp>>,
        TError,
        {data: OtpRequest},
        TContext
      > => {

      const mutationOptions = getRequestOtpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const verifyOtp = (
    verifyRequest: VerifyRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Tokens>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: verifyRequest, signal
    },
      options);
    }
  


export const getVerifyOtpMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyOtp>>, TError,{data: VerifyRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof verifyOtp>>, TError,{data: VerifyRequest}, TContext> => {

const mutationKey = ['verifyOtp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof verifyOtp>>, {data: VerifyRequest}> = (props) => {
          const {data} = props ?? {};

          return  verifyOtp(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type VerifyOtpMutationResult = NonNullable<Awaited<ReturnType<typeof verifyOtp>>>
    export type VerifyOtpMutationBody = VerifyRequest
    export type VerifyOtpMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useVerifyOtp = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyOtp>>, TError,{data: VerifyRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof verifyOtp>>,
        TError,
        {data: VerifyRequest},
        TContext
      > => {

      const mutationOptions = getVerifyOtpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const refreshSession = (
    refreshRequest: RefreshRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Tokens>(
      {url: `/auth/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshRequest, signal
    },
      options);
    }
  


export const getRefreshSessionMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refreshSession>>, TError,{data: RefreshRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof refreshSession>>, TError,{data: RefreshRequest}, TContext> => {

const mutationKey = ['refreshSession'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof refreshSession>>, {data: RefreshRequest}> = (props) => {
          const {data} = props ?? {};

          return  refreshSession(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RefreshSessionMutationResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>
    export type RefreshSessionMutationBody = RefreshRequest
    export type RefreshSessionMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useRefreshSession = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refreshSession>>, TError,{data: RefreshRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof refreshSession>>,
        TError,
        {data: RefreshRequest},
        TContext
      > => {

      const mutationOptions = getRefreshSessionMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const endSession = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/auth/sign-out`, method: 'POST', signal
    },
      options);
    }
  


export const getEndSessionMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof endSession>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof endSession>>, TError,void, TContext> => {

const mutationKey = ['endSession'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof endSession>>, void> = () => {
          

          return  endSession(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type EndSessionMutationResult = NonNullable<Awaited<ReturnType<typeof endSession>>>
    
    export type EndSessionMutationError = ErrorType<DefaultErrorResponse>

    export const useEndSession = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof endSession>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof endSession>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getEndSessionMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listCalls = (
    params?: ListCallsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<CallLogPage>(
      {url: `/calls`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListCallsQueryKey = (params?: ListCallsParams,) => {
    return [
    `/calls`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListCallsQueryOptions = <TData = Awaited<ReturnType<typeof listCalls>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params?: ListCallsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCalls>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListCallsQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listCalls>>> = ({ signal }) => listCalls(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listCalls>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListCallsQueryResult = NonNullable<Awaited<ReturnType<typeof listCalls>>>
export type ListCallsQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useListCalls<TData = Awaited<ReturnType<typeof listCalls>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: undefined |  ListCallsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCalls>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCalls>>,
          TError,
          Awaited<ReturnType<typeof listCalls>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListCalls<TData = Awaited<ReturnType<typeof listCalls>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: ListCallsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCalls>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCalls>>,
          TError,
          Awaited<ReturnType<typeof listCalls>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListCalls<TData = Awaited<ReturnType<typeof listCalls>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: ListCallsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCalls>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListCalls<TData = Awaited<ReturnType<typeof listCalls>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: ListCallsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCalls>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListCallsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const addCellularCalls = (
    cellularCallBatch: CellularCallBatch,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/calls/cellular`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cellularCallBatch, signal
    },
      options);
    }
  


export const getAddCellularCallsMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addCellularCalls>>, TError,{data: CellularCallBatch}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof addCellularCalls>>, TError,{data: CellularCallBatch}, TContext> => {

const mutationKey = ['addCellularCalls'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof addCellularCalls>>, {data: CellularCallBatch}> = (props) => {
          const {data} = props ?? {};

          return  addCellularCalls(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type AddCellularCallsMutationResult = NonNullable<Awaited<ReturnType<typeof addCellularCalls>>>
    export type AddCellularCallsMutationBody = CellularCallBatch
    export type AddCellularCallsMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useAddCellularCalls = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof addCellularCalls>>, TError,{data: CellularCallBatch}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof addCellularCalls>>,
        TError,
        {data: CellularCallBatch},
        TContext
      > => {

      const mutationOptions = getAddCellularCallsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const markCallsSeen = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/calls/seen`, method: 'POST', signal
    },
      options);
    }
  


export const getMarkCallsSeenMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markCallsSeen>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof markCallsSeen>>, TError,void, TContext> => {

const mutationKey = ['markCallsSeen'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof markCallsSeen>>, void> = () => {
          

          return  markCallsSeen(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type MarkCallsSeenMutationResult = NonNullable<Awaited<ReturnType<typeof markCallsSeen>>>
    
    export type MarkCallsSeenMutationError = ErrorType<DefaultErrorResponse>

    export const useMarkCallsSeen = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markCallsSeen>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof markCallsSeen>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getMarkCallsSeenMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listBlockedCallers = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<BlockedCaller[]>(
      {url: `/calls/blocked`, method: 'GET', signal
    },
      options);
    }
  



export const getListBlockedCallersQueryKey = () => {
    return [
    `/calls/blocked`
    ] as const;
    }

    
export const getListBlockedCallersQueryOptions = <TData = Awaited<ReturnType<typeof listBlockedCallers>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedCallers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListBlockedCallersQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listBlockedCallers>>> = ({ signal }) => listBlockedCallers(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listBlockedCallers>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListBlockedCallersQueryResult = NonNullable<Awaited<ReturnType<typeof listBlockedCallers>>>
export type ListBlockedCallersQueryError = ErrorType<DefaultErrorResponse>


export function useListBlockedCallers<TData = Awaited<ReturnType<typeof listBlockedCallers>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedCallers>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBlockedCallers>>,
          TError,
          Awaited<ReturnType<typeof listBlockedCallers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListBlockedCallers<TData = Awaited<ReturnType<typeof listBlockedCallers>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedCallers>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBlockedCallers>>,
          TError,
          Awaited<ReturnType<typeof listBlockedCallers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListBlockedCallers<TData = Awaited<ReturnType<typeof listBlockedCallers>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedCallers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListBlockedCallers<TData = Awaited<ReturnType<typeof listBlockedCallers>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedCallers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListBlockedCallersQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Stop the number's internet calls.
 */
export const blockCaller = (
    blockedCaller: BlockedCaller,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/calls/blocked`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: blockedCaller, signal
    },
      options);
    }
  


export const getBlockCallerMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof blockCaller>>, TError,{data: BlockedCaller}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof blockCaller>>, TError,{data: BlockedCaller}, TContext> => {

const mutationKey = ['blockCaller'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof blockCaller>>, {data: BlockedCaller}> = (props) => {
          const {data} = props ?? {};

          return  blockCaller(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type BlockCallerMutationResult = NonNullable<Awaited<ReturnType<typeof blockCaller>>>
    export type BlockCallerMutationBody = BlockedCaller
    export type BlockCallerMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Stop the number's internet calls.
 */
export const useBlockCaller = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof blockCaller>>, TError,{data: BlockedCaller}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof blockCaller>>,
        TError,
        {data: BlockedCaller},
        TContext
      > => {

      const mutationOptions = getBlockCallerMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const unblockCaller = (
    msisdn: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/calls/blocked/${msisdn}`, method: 'DELETE'
    },
      options);
    }
  


export const getUnblockCallerMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unblockCaller>>, TError,{msisdn: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof unblockCaller>>, TError,{msisdn: string}, TContext> => {

const mutationKey = ['unblockCaller'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof unblockCaller>>, {msisdn: string}> = (props) => {
          const {msisdn} = props ?? {};

          return  unblockCaller(msisdn,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UnblockCallerMutationResult = NonNullable<Awaited<ReturnType<typeof unblockCaller>>>
    
    export type UnblockCallerMutationError = ErrorType<DefaultErrorResponse>

    export const useUnblockCaller = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unblockCaller>>, TError,{msisdn: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof unblockCaller>>,
        TError,
        {msisdn: string},
        TContext
      > => {

      const mutationOptions = getUnblockCallerMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Exchange a card number for a token. It can be charged only after `confirmCard`.
 */
export const createCardToken = (
    cardTokenRequest: CardTokenRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Card>(
      {url: `/card-tokens`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cardTokenRequest, signal
    },
      options);
    }
  


export const getCreateCardTokenMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createCardToken>>, TError,{data: CardTokenRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createCardToken>>, TError,{data: CardTokenRequest}, TContext> => {

const mutationKey = ['createCardToken'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createCardToken>>, {data: CardTokenRequest}> = (props) => {
          const {data} = props ?? {};

          return  createCardToken(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreateCardTokenMutationResult = NonNullable<Awaited<ReturnType<typeof createCardToken>>>
    export type CreateCardTokenMutationBody = CardTokenRequest
    export type CreateCardTokenMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Exchange a card number for a token. It can be charged only after `confirmCard`.
 */
export const useCreateCardToken = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createCardToken>>, TError,{data: CardTokenRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createCardToken>>,
        TError,
        {data: CardTokenRequest},
        TContext
      > => {

      const mutationOptions = getCreateCardTokenMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Ask the issuer to send its confirmation code to the cardholder.
 */
export const requestCardOtp = (
    cardId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<OtpChallenge>(
      {url: `/cards/${cardId}/otp`, method: 'POST', signal
    },
      options);
    }
  


export const getRequestCardOtpMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestCardOtp>>, TError,{cardId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestCardOtp>>, TError,{cardId: string}, TContext> => {

const mutationKey = ['requestCardOtp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestCardOtp>>, {cardId: string}> = (props) => {
          const {cardId} = props ?? {};

          return  requestCardOtp(cardId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RequestCardOtpMutationResult = NonNullable<Awaited<ReturnType<typeof requestCardOtp>>>
    
    export type RequestCardOtpMutationError = ErrorType<DefaultErrorResponse>

    /**
 * @summary Ask the issuer to send its confirmation code to the cardholder.
 */
export const useRequestCardOtp = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestCardOtp>>, TError,{cardId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestCardOtp>>,
        TError,
        {cardId: string},
        TContext
      > => {

      const mutationOptions = getRequestCardOtpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const confirmCard = (
    cardId: string,
    cardConfirmation: CardConfirmation,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Card>(
      {url: `/cards/${cardId}/confirm`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cardConfirmation, signal
    },
      options);
    }
  


export const getConfirmCardMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmCard>>, TError,{cardId: string;data: CardConfirmation}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof confirmCard>>, TError,{cardId: string;data: CardConfirmation}, TContext> => {

const mutationKey = ['confirmCard'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof confirmCard>>, {cardId: string;data: CardConfirmation}> = (props) => {
          const {cardId,data} = props ?? {};

          return  confirmCard(cardId,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ConfirmCardMutationResult = NonNullable<Awaited<ReturnType<typeof confirmCard>>>
    export type ConfirmCardMutationBody = CardConfirmation
    export type ConfirmCardMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useConfirmCard = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmCard>>, TError,{cardId: string;data: CardConfirmation}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof confirmCard>>,
        TError,
        {cardId: string;data: CardConfirmation},
        TContext
      > => {

      const mutationOptions = getConfirmCardMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listCards = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Card[]>(
      {url: `/cards`, method: 'GET', signal
    },
      options);
    }
  



export const getListCardsQueryKey = () => {
    return [
    `/cards`
    ] as const;
    }

    
export const getListCardsQueryOptions = <TData = Awaited<ReturnType<typeof listCards>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListCardsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listCards>>> = ({ signal }) => listCards(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listCards>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListCardsQueryResult = NonNullable<Awaited<ReturnType<typeof listCards>>>
export type ListCardsQueryError = ErrorType<DefaultErrorResponse>


export function useListCards<TData = Awaited<ReturnType<typeof listCards>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCards>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCards>>,
          TError,
          Awaited<ReturnType<typeof listCards>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListCards<TData = Awaited<ReturnType<typeof listCards>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCards>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCards>>,
          TError,
          Awaited<ReturnType<typeof listCards>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListCards<TData = Awaited<ReturnType<typeof listCards>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListCards<TData = Awaited<ReturnType<typeof listCards>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListCardsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const removeCard = (
    cardId: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/cards/${cardId}`, method: 'DELETE'
    },
      options);
    }
  


export const getRemoveCardMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeCard>>, TError,{cardId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof removeCard>>, TError,{cardId: string}, TContext> => {

const mutationKey = ['removeCard'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof removeCard>>, {cardId: string}> = (props) => {
          const {cardId} = props ?? {};

          return  removeCard(cardId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RemoveCardMutationResult = NonNullable<Awaited<ReturnType<typeof removeCard>>>
    
    export type RemoveCardMutationError = ErrorType<DefaultErrorResponse>

    export const useRemoveCard = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeCard>>, TError,{cardId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof removeCard>>,
        TError,
        {cardId: string},
        TContext
      > => {

      const mutationOptions = getRemoveCardMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary List the threads whose last message is the user's, longest wait first.
 */
export const listWaitingThreads = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<WaitingThread[]>(
      {url: `/operator/chat/threads`, method: 'GET', signal
    },
      options);
    }
  



export const getListWaitingThreadsQueryKey = () => {
    return [
    `/operator/chat/threads`
    ] as const;
    }

    
export const getListWaitingThreadsQueryOptions = <TData = Awaited<ReturnType<typeof listWaitingThreads>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listWaitingThreads>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListWaitingThreadsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listWaitingThreads>>> = ({ signal }) => listWaitingThreads(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listWaitingThreads>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListWaitingThreadsQueryResult = NonNullable<Awaited<ReturnType<typeof listWaitingThreads>>>
export type ListWaitingThreadsQueryError = ErrorType<DefaultErrorResponse>


export function useListWaitingThreads<TData = Awaited<ReturnType<typeof listWaitingThreads>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listWaitingThreads>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listWaitingThreads>>,
          TError,
          Awaited<ReturnType<typeof listWaitingThreads>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListWaitingThreads<TData = Awaited<ReturnType<typeof listWaitingThreads>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listWaitingThreads>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listWaitingThreads>>,
          TError,
          Awaited<ReturnType<typeof listWaitingThreads>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListWaitingThreads<TData = Awaited<ReturnType<typeof listWaitingThreads>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listWaitingThreads>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary List the threads whose last message is the user's, longest wait first.
 */

export function useListWaitingThreads<TData = Awaited<ReturnType<typeof listWaitingThreads>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listWaitingThreads>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListWaitingThreadsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listThreadMessages = (
    threadId: string,
    params?: ListThreadMessagesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ThreadHistory>(
      {url: `/operator/chat/threads/${threadId}/messages`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListThreadMessagesQueryKey = (threadId?: string,
    params?: ListThreadMessagesParams,) => {
    return [
    `/operator/chat/threads/${threadId}/messages`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListThreadMessagesQueryOptions = <TData = Awaited<ReturnType<typeof listThreadMessages>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(threadId: string,
    params?: ListThreadMessagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listThreadMessages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListThreadMessagesQueryKey(threadId,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listThreadMessages>>> = ({ signal }) => listThreadMessages(threadId,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(threadId), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listThreadMessages>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListThreadMessagesQueryResult = NonNullable<Awaited<ReturnType<typeof listThreadMessages>>>
export type ListThreadMessagesQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useListThreadMessages<TData = Awaited<ReturnType<typeof listThreadMessages>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 threadId: string,
    params: undefined |  ListThreadMessagesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listThreadMessages>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listThreadMessages>>,
          TError,
          Awaited<ReturnType<typeof listThreadMessages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListThreadMessages<TData = Awaited<ReturnType<typeof listThreadMessages>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 threadId: string,
    params?: ListThreadMessagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listThreadMessages>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listThreadMessages>>,
          TError,
          Awaited<ReturnType<typeof listThreadMessages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListThreadMessages<TData = Awaited<ReturnType<typeof listThreadMessages>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 threadId: string,
    params?: ListThreadMessagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listThreadMessages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListThreadMessages<TData = Awaited<ReturnType<typeof listThreadMessages>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 threadId: string,
    params?: ListThreadMessagesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listThreadMessages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListThreadMessagesQueryOptions(threadId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const postAgentReply = (
    threadId: string,
    messageDraft: MessageDraft,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ChatMessage>(
      {url: `/operator/chat/threads/${threadId}/messages`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: messageDraft, signal
    },
      options);
    }
  


export const getPostAgentReplyMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof postAgentReply>>, TError,{threadId: string;data: MessageDraft}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof postAgentReply>>, TError,{threadId: string;data: MessageDraft}, TContext> => {

const mutationKey = ['postAgentReply'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof postAgentReply>>, {threadId: string;data: MessageDraft}> = (props) => {
          const {threadId,data} = props ?? {};

          return  postAgentReply(threadId,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type PostAgentReplyMutationResult = NonNullable<Awaited<ReturnType<typeof postAgentReply>>>
    export type PostAgentReplyMutationBody = MessageDraft
    export type PostAgentReplyMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const usePostAgentReply = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof postAgentReply>>, TError,{threadId: string;data: MessageDraft}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof postAgentReply>>,
        TError,
        {threadId: string;data: MessageDraft},
        TContext
      > => {

      const mutationOptions = getPostAgentReplyMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const uploadAgentPhoto = (
    threadId: string,
    photoFile: PhotoFile,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      const formData = new FormData();
formData.append(`file`, photoFile.file)

      return sendRequest<UploadedPhoto>(
      {url: `/operator/chat/threads/${threadId}/photos`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData, signal
    },
      options);
    }
  


export const getUploadAgentPhotoMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadAgentPhoto>>, TError,{threadId: string;data: PhotoFile}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof uploadAgentPhoto>>, TError,{threadId: string;data: PhotoFile}, TContext> => {

const mutationKey = ['uploadAgentPhoto'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof uploadAgentPhoto>>, {threadId: string;data: PhotoFile}> = (props) => {
          const {threadId,data} = props ?? {};

          return  uploadAgentPhoto(threadId,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UploadAgentPhotoMutationResult = NonNullable<Awaited<ReturnType<typeof uploadAgentPhoto>>>
    export type UploadAgentPhotoMutationBody = PhotoFile
    export type UploadAgentPhotoMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useUploadAgentPhoto = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadAgentPhoto>>, TError,{threadId: string;data: PhotoFile}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof uploadAgentPhoto>>,
        TError,
        {threadId: string;data: PhotoFile},
        TContext
      > => {

      const mutationOptions = getUploadAgentPhotoMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const signalAgentTyping = (
    threadId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/operator/chat/threads/${threadId}/typing`, method: 'POST', signal
    },
      options);
    }
  


export const getSignalAgentTypingMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signalAgentTyping>>, TError,{threadId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signalAgentTyping>>, TError,{threadId: string}, TContext> => {

const mutationKey = ['signalAgentTyping'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signalAgentTyping>>, {threadId: string}> = (props) => {
          const {threadId} = props ?? {};

          return  signalAgentTyping(threadId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SignalAgentTypingMutationResult = NonNullable<Awaited<ReturnType<typeof signalAgentTyping>>>
    
    export type SignalAgentTypingMutationError = ErrorType<DefaultErrorResponse>

    export const useSignalAgentTyping = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signalAgentTyping>>, TError,{threadId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signalAgentTyping>>,
        TError,
        {threadId: string},
        TContext
      > => {

      const mutationOptions = getSignalAgentTypingMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getThreadPhoto = (
    photoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Blob>(
      {url: `/operator/chat/photos/${photoId}`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }
  



export const getGetThreadPhotoQueryKey = (photoId?: string,) => {
    return [
    `/operator/chat/photos/${photoId}`
    ] as const;
    }

    
export const getGetThreadPhotoQueryOptions = <TData = Awaited<ReturnType<typeof getThreadPhoto>>, TError = ErrorType<DefaultErrorResponse>>(photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThreadPhoto>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetThreadPhotoQueryKey(photoId);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getThreadPhoto>>> = ({ signal }) => getThreadPhoto(photoId, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(photoId), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getThreadPhoto>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetThreadPhotoQueryResult = NonNullable<Awaited<ReturnType<typeof getThreadPhoto>>>
export type GetThreadPhotoQueryError = ErrorType<DefaultErrorResponse>


export function useGetThreadPhoto<TData = Awaited<ReturnType<typeof getThreadPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThreadPhoto>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getThreadPhoto>>,
          TError,
          Awaited<ReturnType<typeof getThreadPhoto>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetThreadPhoto<TData = Awaited<ReturnType<typeof getThreadPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThreadPhoto>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getThreadPhoto>>,
          TError,
          Awaited<ReturnType<typeof getThreadPhoto>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetThreadPhoto<TData = Awaited<ReturnType<typeof getThreadPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThreadPhoto>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetThreadPhoto<TData = Awaited<ReturnType<typeof getThreadPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThreadPhoto>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetThreadPhotoQueryOptions(photoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Store a photo, whose `url` then goes in a message as `imageUrl`.
 */
export const uploadChatPhoto = (
    photoFile: PhotoFile,
    params: UploadChatPhotoParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      const formData = new FormData();
formData.append(`file`, photoFile.file)

      return sendRequest<UploadedPhoto>(
      {url: `/chat/upload`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData,
        params, signal
    },
      options);
    }
  


export const getUploadChatPhotoMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadChatPhoto>>, TError,{data: PhotoFile;params: UploadChatPhotoParams}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof uploadChatPhoto>>, TError,{data: PhotoFile;params: UploadChatPhotoParams}, TContext> => {

const mutationKey = ['uploadChatPhoto'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof uploadChatPhoto>>, {data: PhotoFile;params: UploadChatPhotoParams}> = (props) => {
          const {data,params} = props ?? {};

          return  uploadChatPhoto(data,params,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UploadChatPhotoMutationResult = NonNullable<Awaited<ReturnType<typeof uploadChatPhoto>>>
    export type UploadChatPhotoMutationBody = PhotoFile
    export type UploadChatPhotoMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Store a photo, whose `url` then goes in a message as `imageUrl`.
 */
export const useUploadChatPhoto = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadChatPhoto>>, TError,{data: PhotoFile;params: UploadChatPhotoParams}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof uploadChatPhoto>>,
        TError,
        {data: PhotoFile;params: UploadChatPhotoParams},
        TContext
      > => {

      const mutationOptions = getUploadChatPhotoMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getChatPhoto = (
    photoId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Blob>(
      {url: `/chat/photos/${photoId}`, method: 'GET',
        responseType: 'blob', signal
    },
      options);
    }
  



export const getGetChatPhotoQueryKey = (photoId?: string,) => {
    return [
    `/chat/photos/${photoId}`
    ] as const;
    }

    
export const getGetChatPhotoQueryOptions = <TData = Awaited<ReturnType<typeof getChatPhoto>>, TError = ErrorType<DefaultErrorResponse>>(photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChatPhoto>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetChatPhotoQueryKey(photoId);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getChatPhoto>>> = ({ signal }) => getChatPhoto(photoId, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(photoId), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getChatPhoto>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetChatPhotoQueryResult = NonNullable<Awaited<ReturnType<typeof getChatPhoto>>>
export type GetChatPhotoQueryError = ErrorType<DefaultErrorResponse>


export function useGetChatPhoto<TData = Awaited<ReturnType<typeof getChatPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChatPhoto>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getChatPhoto>>,
          TError,
          Awaited<ReturnType<typeof getChatPhoto>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetChatPhoto<TData = Awaited<ReturnType<typeof getChatPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChatPhoto>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getChatPhoto>>,
          TError,
          Awaited<ReturnType<typeof getChatPhoto>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetChatPhoto<TData = Awaited<ReturnType<typeof getChatPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChatPhoto>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetChatPhoto<TData = Awaited<ReturnType<typeof getChatPhoto>>, TError = ErrorType<DefaultErrorResponse>>(
 photoId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getChatPhoto>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetChatPhotoQueryOptions(photoId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Return the hashes that belong to Navo users.
 */
export const matchContacts = (
    contactHashes: ContactHashes,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ContactHashes>(
      {url: `/contacts/match`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: contactHashes, signal
    },
      options);
    }
  


export const getMatchContactsMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof matchContacts>>, TError,{data: ContactHashes}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof matchContacts>>, TError,{data: ContactHashes}, TContext> => {

const mutationKey = ['matchContacts'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof matchContacts>>, {data: ContactHashes}> = (props) => {
          const {data} = props ?? {};

          return  matchContacts(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type MatchContactsMutationResult = NonNullable<Awaited<ReturnType<typeof matchContacts>>>
    export type MatchContactsMutationBody = ContactHashes
    export type MatchContactsMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Return the hashes that belong to Navo users.
 */
export const useMatchContacts = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof matchContacts>>, TError,{data: ContactHashes}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof matchContacts>>,
        TError,
        {data: ContactHashes},
        TContext
      > => {

      const mutationOptions = getMatchContactsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getDiscoverability = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Discoverability>(
      {url: `/contacts/discoverability`, method: 'GET', signal
    },
      options);
    }
  



export const getGetDiscoverabilityQueryKey = () => {
    return [
    `/contacts/discoverability`
    ] as const;
    }

    
export const getGetDiscoverabilityQueryOptions = <TData = Awaited<ReturnType<typeof getDiscoverability>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDiscoverability>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetDiscoverabilityQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getDiscoverability>>> = ({ signal }) => getDiscoverability(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getDiscoverability>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetDiscoverabilityQueryResult = NonNullable<Awaited<ReturnType<typeof getDiscoverability>>>
export type GetDiscoverabilityQueryError = ErrorType<DefaultErrorResponse>


export function useGetDiscoverability<TData = Awaited<ReturnType<typeof getDiscoverability>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDiscoverability>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getDiscoverability>>,
          TError,
          Awaited<ReturnType<typeof getDiscoverability>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetDiscoverability<TData = Awaited<ReturnType<typeof getDiscoverability>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDiscoverability>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getDiscoverability>>,
          TError,
          Awaited<ReturnType<typeof getDiscoverability>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetDiscoverability<TData = Awaited<ReturnType<typeof getDiscoverability>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDiscoverability>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetDiscoverability<TData = Awaited<ReturnType<typeof getDiscoverability>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDiscoverability>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetDiscoverabilityQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const updateDiscoverability = (
    discoverability: Discoverability,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Discoverability>(
      {url: `/contacts/discoverability`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: discoverability
    },
      options);
    }
  


export const getUpdateDiscoverabilityMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateDiscoverability>>, TError,{data: Discoverability}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateDiscoverability>>, TError,{data: Discoverability}, TContext> => {

const mutationKey = ['updateDiscoverability'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateDiscoverability>>, {data: Discoverability}> = (props) => {
          const {data} = props ?? {};

          return  updateDiscoverability(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UpdateDiscoverabilityMutationResult = NonNullable<Awaited<ReturnType<typeof updateDiscoverability>>>
    export type UpdateDiscoverabilityMutationBody = Discoverability
    export type UpdateDiscoverabilityMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useUpdateDiscoverability = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateDiscoverability>>, TError,{data: Discoverability}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateDiscoverability>>,
        TError,
        {data: Discoverability},
        TContext
      > => {

      const mutationOptions = getUpdateDiscoverabilityMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listVehicles = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Vehicle[]>(
      {url: `/vehicles`, method: 'GET', signal
    },
      options);
    }
  



export const getListVehiclesQueryKey = () => {
    return [
    `/vehicles`
    ] as const;
    }

    
export const getListVehiclesQueryOptions = <TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVehiclesQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVehicles>>> = ({ signal }) => listVehicles(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVehiclesQueryResult = NonNullable<Awaited<ReturnType<typeof listVehicles>>>
export type ListVehiclesQueryError = ErrorType<DefaultErrorResponse>


export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVehicles>>,
          TError,
          Awaited<ReturnType<typeof listVehicles>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVehicles>>,
          TError,
          Awaited<ReturnType<typeof listVehicles>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVehiclesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const saveVehicle = (
    vehicle: Vehicle,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/vehicles`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: vehicle, signal
    },
      options);
    }
  


export const getSaveVehicleMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveVehicle>>, TError,{data: Vehicle}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof saveVehicle>>, TError,{data: Vehicle}, TContext> => {

const mutationKey = ['saveVehicle'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof saveVehicle>>, {data: Vehicle}> = (props) => {
          const {data} = props ?? {};

          return  saveVehicle(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SaveVehicleMutationResult = NonNullable<Awaited<ReturnType<typeof saveVehicle>>>
    export type SaveVehicleMutationBody = Vehicle
    export type SaveVehicleMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useSaveVehicle = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveVehicle>>, TError,{data: Vehicle}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof saveVehicle>>,
        TError,
        {data: Vehicle},
        TContext
      > => {

      const mutationOptions = getSaveVehicleMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const removeVehicle = (
    number: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/vehicles/${number}`, method: 'DELETE'
    },
      options);
    }
  


export const getRemoveVehicleMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeVehicle>>, TError,{number: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof removeVehicle>>, TError,{number: string}, TContext> => {

const mutationKey = ['removeVehicle'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof removeVehicle>>, {number: string}> = (props) => {
          const {number} = props ?? {};

          return  removeVehicle(number,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RemoveVehicleMutationResult = NonNullable<Awaited<ReturnType<typeof removeVehicle>>>
    
    export type RemoveVehicleMutationError = ErrorType<DefaultErrorResponse>

    export const useRemoveVehicle = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeVehicle>>, TError,{number: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof removeVehicle>>,
        TError,
        {number: string},
        TContext
      > => {

      const mutationOptions = getRemoveVehicleMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Answer while the process runs.
 */
export const getHealth = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/health`, method: 'GET', signal
    },
      options);
    }
  



export const getGetHealthQueryKey = () => {
    return [
    `/health`
    ] as const;
    }

    
export const getGetHealthQueryOptions = <TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetHealthQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getHealth>>> = ({ signal }) => getHealth(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetHealthQueryResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>
export type GetHealthQueryError = ErrorType<DefaultErrorResponse>


export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHealth>>,
          TError,
          Awaited<ReturnType<typeof getHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHealth>>,
          TError,
          Awaited<ReturnType<typeof getHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary Answer while the process runs.
 */

export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetHealthQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Answer 503 without PostgreSQL. The API keeps working without Redis.
 */
export const getReadiness = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Readiness>(
      {url: `/ready`, method: 'GET', signal
    },
      options);
    }
  



export const getGetReadinessQueryKey = () => {
    return [
    `/ready`
    ] as const;
    }

    
export const getGetReadinessQueryOptions = <TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Readiness | DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetReadinessQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getReadiness>>> = ({ signal }) => getReadiness(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetReadinessQueryResult = NonNullable<Awaited<ReturnType<typeof getReadiness>>>
export type GetReadinessQueryError = ErrorType<Readiness | DefaultErrorResponse>


export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Readiness | DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReadiness>>,
          TError,
          Awaited<ReturnType<typeof getReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Readiness | DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReadiness>>,
          TError,
          Awaited<ReturnType<typeof getReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Readiness | DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary Answer 503 without PostgreSQL. The API keeps working without Redis.
 */

export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Readiness | DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetReadinessQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Return a page of transactions, and the totals of the whole month whatever the filter.
 */
export const getHistory = (
    params?: GetHistoryParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<HistoryPage>(
      {url: `/history`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetHistoryQueryKey = (params?: GetHistoryParams,) => {
    return [
    `/history`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetHistoryQueryOptions = <TData = Awaited<ReturnType<typeof getHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params?: GetHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetHistoryQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getHistory>>> = ({ signal }) => getHistory(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getHistory>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetHistoryQueryResult = NonNullable<Awaited<ReturnType<typeof getHistory>>>
export type GetHistoryQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useGetHistory<TData = Awaited<ReturnType<typeof getHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: undefined |  GetHistoryParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHistory>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHistory>>,
          TError,
          Awaited<ReturnType<typeof getHistory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetHistory<TData = Awaited<ReturnType<typeof getHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHistory>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHistory>>,
          TError,
          Awaited<ReturnType<typeof getHistory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetHistory<TData = Awaited<ReturnType<typeof getHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary Return a page of transactions, and the totals of the whole month whatever the filter.
 */

export function useGetHistory<TData = Awaited<ReturnType<typeof getHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetHistoryQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Return every transaction of the month, oldest first.
 */
export const getStatement = (
    params?: GetStatementParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Statement>(
      {url: `/history/statement`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetStatementQueryKey = (params?: GetStatementParams,) => {
    return [
    `/history/statement`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetStatementQueryOptions = <TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params?: GetStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetStatementQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getStatement>>> = ({ signal }) => getStatement(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetStatementQueryResult = NonNullable<Awaited<ReturnType<typeof getStatement>>>
export type GetStatementQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: undefined |  GetStatementParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStatement>>,
          TError,
          Awaited<ReturnType<typeof getStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStatement>>,
          TError,
          Awaited<ReturnType<typeof getStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary Return every transaction of the month, oldest first.
 */

export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetStatementQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getCashbackHistory = (
    params?: GetCashbackHistoryParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<TransactionPage>(
      {url: `/history/cashback`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetCashbackHistoryQueryKey = (params?: GetCashbackHistoryParams,) => {
    return [
    `/history/cashback`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetCashbackHistoryQueryOptions = <TData = Awaited<ReturnType<typeof getCashbackHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params?: GetCashbackHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCashbackHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetCashbackHistoryQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getCashbackHistory>>> = ({ signal }) => getCashbackHistory(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getCashbackHistory>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetCashbackHistoryQueryResult = NonNullable<Awaited<ReturnType<typeof getCashbackHistory>>>
export type GetCashbackHistoryQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useGetCashbackHistory<TData = Awaited<ReturnType<typeof getCashbackHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: undefined |  GetCashbackHistoryParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCashbackHistory>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCashbackHistory>>,
          TError,
          Awaited<ReturnType<typeof getCashbackHistory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetCashbackHistory<TData = Awaited<ReturnType<typeof getCashbackHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetCashbackHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCashbackHistory>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getCashbackHistory>>,
          TError,
          Awaited<ReturnType<typeof getCashbackHistory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetCashbackHistory<TData = Awaited<ReturnType<typeof getCashbackHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetCashbackHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCashbackHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetCashbackHistory<TData = Awaited<ReturnType<typeof getCashbackHistory>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetCashbackHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getCashbackHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetCashbackHistoryQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Return everything that Home shows.
 */
export const getHome = (
    params?: GetHomeParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Home>(
      {url: `/home`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetHomeQueryKey = (params?: GetHomeParams,) => {
    return [
    `/home`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetHomeQueryOptions = <TData = Awaited<ReturnType<typeof getHome>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params?: GetHomeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHome>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetHomeQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getHome>>> = ({ signal }) => getHome(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getHome>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetHomeQueryResult = NonNullable<Awaited<ReturnType<typeof getHome>>>
export type GetHomeQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useGetHome<TData = Awaited<ReturnType<typeof getHome>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: undefined |  GetHomeParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHome>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHome>>,
          TError,
          Awaited<ReturnType<typeof getHome>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetHome<TData = Awaited<ReturnType<typeof getHome>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetHomeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHome>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHome>>,
          TError,
          Awaited<ReturnType<typeof getHome>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetHome<TData = Awaited<ReturnType<typeof getHome>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetHomeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHome>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary Return everything that Home shows.
 */

export function useGetHome<TData = Awaited<ReturnType<typeof getHome>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetHomeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHome>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetHomeQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Make `msisdn` the primary line of the account that lost its number.
 */
export const recoverAccount = (
    accountRecoveryRequest: AccountRecoveryRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<AccountRecovery>(
      {url: `/operator/account-recoveries`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: accountRecoveryRequest, signal
    },
      options);
    }
  


export const getRecoverAccountMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recoverAccount>>, TError,{data: AccountRecoveryRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof recoverAccount>>, TError,{data: AccountRecoveryRequest}, TContext> => {

const mutationKey = ['recoverAccount'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof recoverAccount>>, {data: AccountRecoveryRequest}> = (props) => {
          const {data} = props ?? {};

          return  recoverAccount(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RecoverAccountMutationResult = NonNullable<Awaited<ReturnType<typeof recoverAccount>>>
    export type RecoverAccountMutationBody = AccountRecoveryRequest
    export type RecoverAccountMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Make `msisdn` the primary line of the account that lost its number.
 */
export const useRecoverAccount = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recoverAccount>>, TError,{data: AccountRecoveryRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof recoverAccount>>,
        TError,
        {data: AccountRecoveryRequest},
        TContext
      > => {

      const mutationOptions = getRecoverAccountMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listLines = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<LineList>(
      {url: `/lines`, method: 'GET', signal
    },
      options);
    }
  



export const getListLinesQueryKey = () => {
    return [
    `/lines`
    ] as const;
    }

    
export const getListLinesQueryOptions = <TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListLinesQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listLines>>> = ({ signal }) => listLines(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListLinesQueryResult = NonNullable<Awaited<ReturnType<typeof listLines>>>
export type ListLinesQueryError = ErrorType<DefaultErrorResponse>


export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLines>>,
          TError,
          Awaited<ReturnType<typeof listLines>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLines>>,
          TError,
          Awaited<ReturnType<typeof listLines>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListLinesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const linkLine = (
    linkRequest: LinkRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Line>(
      {url: `/lines`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: linkRequest, signal
    },
      options);
    }
  


export const getLinkLineMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof linkLine>>, TError,{data: LinkRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof linkLine>>, TError,{data: LinkRequest}, TContext> => {

const mutationKey = ['linkLine'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof linkLine>>, {data: LinkRequest}> = (props) => {
          const {data} = props ?? {};

          return  linkLine(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type LinkLineMutationResult = NonNullable<Awaited<ReturnType<typeof linkLine>>>
    export type LinkLineMutationBody = LinkRequest
    export type LinkLineMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useLinkLine = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof linkLine>>, TError,{data: LinkRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof linkLine>>,
        TError,
        {data: LinkRequest},
        TContext
      > => {

      const mutationOptions = getLinkLineMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const requestLinkOtp = (
    linkOtpRequest: LinkOtpRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<OtpChallenge>(
      {url: `/lines/otp`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: linkOtpRequest, signal
    },
      options);
    }
  


export const getRequestLinkOtpMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestLinkOtp>>, TError,{data: LinkOtpRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestLinkOtp>>, TError,{data: LinkOtpRequest}, TContext> => {

const mutationKey = ['requestLinkOtp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestLinkOtp>>, {data: LinkOtpRequest}> = (props) => {
          const {data} = props ?? {};

          return  requestLinkOtp(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RequestLinkOtpMutationResult = NonNullable<Awaited<ReturnType<typeof requestLinkOtp>>>
    export type RequestLinkOtpMutationBody = LinkOtpRequest
    export type RequestLinkOtpMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useRequestLinkOtp = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestLinkOtp>>, TError,{data: LinkOtpRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestLinkOtp>>,
        TError,
        {data: LinkOtpRequest},
        TContext
      > => {

      const mutationOptions = getRequestLinkOtpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const renameLine = (
    msisdn: string,
    lineLabel: LineLabel,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/lines/${msisdn}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: lineLabel
    },
      options);
    }
  


export const getRenameLineMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof renameLine>>, TError,{msisdn: string;data: LineLabel}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof renameLine>>, TError,{msisdn: string;data: LineLabel}, TContext> => {

const mutationKey = ['renameLine'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof renameLine>>, {msisdn: string;data: LineLabel}> = (props) => {
          const {msisdn,data} = props ?? {};

          return  renameLine(msisdn,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RenameLineMutationResult = NonNullable<Awaited<ReturnType<typeof renameLine>>>
    export type RenameLineMutationBody = LineLabel
    export type RenameLineMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useRenameLine = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof renameLine>>, TError,{msisdn: string;data: LineLabel}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof renameLine>>,
        TError,
        {msisdn: string;data: LineLabel},
        TContext
      > => {

      const mutationOptions = getRenameLineMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const unlinkLine = (
    msisdn: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/lines/${msisdn}`, method: 'DELETE'
    },
      options);
    }
  


export const getUnlinkLineMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unlinkLine>>, TError,{msisdn: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof unlinkLine>>, TError,{msisdn: string}, TContext> => {

const mutationKey = ['unlinkLine'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof unlinkLine>>, {msisdn: string}> = (props) => {
          const {msisdn} = props ?? {};

          return  unlinkLine(msisdn,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UnlinkLineMutationResult = NonNullable<Awaited<ReturnType<typeof unlinkLine>>>
    
    export type UnlinkLineMutationError = ErrorType<DefaultErrorResponse>

    export const useUnlinkLine = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unlinkLine>>, TError,{msisdn: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof unlinkLine>>,
        TError,
        {msisdn: string},
        TContext
      > => {

      const mutationOptions = getUnlinkLineMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listPackages = (
    msisdn: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PackageList>(
      {url: `/lines/${msisdn}/packages`, method: 'GET', signal
    },
      options);
    }
  



export const getListPackagesQueryKey = (msisdn?: string,) => {
    return [
    `/lines/${msisdn}/packages`
    ] as const;
    }

    
export const getListPackagesQueryOptions = <TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<DefaultErrorResponse>>(msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPackagesQueryKey(msisdn);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPackages>>> = ({ signal }) => listPackages(msisdn, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(msisdn), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListPackagesQueryResult = NonNullable<Awaited<ReturnType<typeof listPackages>>>
export type ListPackagesQueryError = ErrorType<DefaultErrorResponse>


export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPackages>>,
          TError,
          Awaited<ReturnType<typeof listPackages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPackages>>,
          TError,
          Awaited<ReturnType<typeof listPackages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListPackages<TData = Awaited<ReturnType<typeof listPackages>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPackages>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListPackagesQueryOptions(msisdn,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary List the accounts that have linked the primary line.
 */
export const listLineGrants = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<LineGrantList>(
      {url: `/line-grants`, method: 'GET', signal
    },
      options);
    }
  



export const getListLineGrantsQueryKey = () => {
    return [
    `/line-grants`
    ] as const;
    }

    
export const getListLineGrantsQueryOptions = <TData = Awaited<ReturnType<typeof listLineGrants>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineGrants>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListLineGrantsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listLineGrants>>> = ({ signal }) => listLineGrants(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listLineGrants>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListLineGrantsQueryResult = NonNullable<Awaited<ReturnType<typeof listLineGrants>>>
export type ListLineGrantsQueryError = ErrorType<DefaultErrorResponse>


export function useListLineGrants<TData = Awaited<ReturnType<typeof listLineGrants>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineGrants>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLineGrants>>,
          TError,
          Awaited<ReturnType<typeof listLineGrants>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLineGrants<TData = Awaited<ReturnType<typeof listLineGrants>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineGrants>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLineGrants>>,
          TError,
          Awaited<ReturnType<typeof listLineGrants>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLineGrants<TData = Awaited<ReturnType<typeof listLineGrants>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineGrants>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary List the accounts that have linked the primary line.
 */

export function useListLineGrants<TData = Awaited<ReturnType<typeof listLineGrants>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineGrants>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListLineGrantsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const revokeLineGrant = (
    grantId: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/line-grants/${grantId}`, method: 'DELETE'
    },
      options);
    }
  


export const getRevokeLineGrantMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revokeLineGrant>>, TError,{grantId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof revokeLineGrant>>, TError,{grantId: string}, TContext> => {

const mutationKey = ['revokeLineGrant'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof revokeLineGrant>>, {grantId: string}> = (props) => {
          const {grantId} = props ?? {};

          return  revokeLineGrant(grantId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RevokeLineGrantMutationResult = NonNullable<Awaited<ReturnType<typeof revokeLineGrant>>>
    
    export type RevokeLineGrantMutationError = ErrorType<DefaultErrorResponse>

    export const useRevokeLineGrant = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revokeLineGrant>>, TError,{grantId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof revokeLineGrant>>,
        TError,
        {grantId: string},
        TContext
      > => {

      const mutationOptions = getRevokeLineGrantMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const lookUpMerchant = (
    merchantLookupRequest: MerchantLookupRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MerchantBill>(
      {url: `/merchants/lookup`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: merchantLookupRequest, signal
    },
      options);
    }
  


export const getLookUpMerchantMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpMerchant>>, TError,{data: MerchantLookupRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof lookUpMerchant>>, TError,{data: MerchantLookupRequest}, TContext> => {

const mutationKey = ['lookUpMerchant'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof lookUpMerchant>>, {data: MerchantLookupRequest}> = (props) => {
          const {data} = props ?? {};

          return  lookUpMerchant(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type LookUpMerchantMutationResult = NonNullable<Awaited<ReturnType<typeof lookUpMerchant>>>
    export type LookUpMerchantMutationBody = MerchantLookupRequest
    export type LookUpMerchantMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useLookUpMerchant = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpMerchant>>, TError,{data: MerchantLookupRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof lookUpMerchant>>,
        TError,
        {data: MerchantLookupRequest},
        TContext
      > => {

      const mutationOptions = getLookUpMerchantMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Store the device's APNs or FCM token until this session ends.
 */
export const setPushToken = (
    pushToken: PushToken,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/push-token`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pushToken
    },
      options);
    }
  


export const getSetPushTokenMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPushToken>>, TError,{data: PushToken}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setPushToken>>, TError,{data: PushToken}, TContext> => {

const mutationKey = ['setPushToken'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setPushToken>>, {data: PushToken}> = (props) => {
          const {data} = props ?? {};

          return  setPushToken(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SetPushTokenMutationResult = NonNullable<Awaited<ReturnType<typeof setPushToken>>>
    export type SetPushTokenMutationBody = PushToken
    export type SetPushTokenMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Store the device's APNs or FCM token until this session ends.
 */
export const useSetPushToken = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPushToken>>, TError,{data: PushToken}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setPushToken>>,
        TError,
        {data: PushToken},
        TContext
      > => {

      const mutationOptions = getSetPushTokenMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<NotificationPage>(
      {url: `/notifications`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListNotificationsQueryKey = (params?: ListNotificationsParams,) => {
    return [
    `/notifications`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListNotificationsQueryOptions = <TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListNotificationsQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listNotifications>>> = ({ signal }) => listNotifications(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListNotificationsQueryResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type ListNotificationsQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: undefined |  ListNotificationsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listNotifications>>,
          TError,
          Awaited<ReturnType<typeof listNotifications>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listNotifications>>,
          TError,
          Awaited<ReturnType<typeof listNotifications>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListNotifications<TData = Awaited<ReturnType<typeof listNotifications>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: ListNotificationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listNotifications>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListNotificationsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const markNotificationsRead = (
    notificationReadRequest: NotificationReadRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: notificationReadRequest, signal
    },
      options);
    }
  


export const getMarkNotificationsReadMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markNotificationsRead>>, TError,{data: NotificationReadRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof markNotificationsRead>>, TError,{data: NotificationReadRequest}, TContext> => {

const mutationKey = ['markNotificationsRead'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof markNotificationsRead>>, {data: NotificationReadRequest}> = (props) => {
          const {data} = props ?? {};

          return  markNotificationsRead(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type MarkNotificationsReadMutationResult = NonNullable<Awaited<ReturnType<typeof markNotificationsRead>>>
    export type MarkNotificationsReadMutationBody = NotificationReadRequest
    export type MarkNotificationsReadMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useMarkNotificationsRead = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markNotificationsRead>>, TError,{data: NotificationReadRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof markNotificationsRead>>,
        TError,
        {data: NotificationReadRequest},
        TContext
      > => {

      const mutationOptions = getMarkNotificationsReadMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Reverse the transaction that was delivered under `reference`.
 */
export const reportRefund = (
    refundRequest: RefundRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Refund>(
      {url: `/operator/refunds`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refundRequest, signal
    },
      options);
    }
  


export const getReportRefundMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportRefund>>, TError,{data: RefundRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof reportRefund>>, TError,{data: RefundRequest}, TContext> => {

const mutationKey = ['reportRefund'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof reportRefund>>, {data: RefundRequest}> = (props) => {
          const {data} = props ?? {};

          return  reportRefund(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ReportRefundMutationResult = NonNullable<Awaited<ReturnType<typeof reportRefund>>>
    export type ReportRefundMutationBody = RefundRequest
    export type ReportRefundMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Reverse the transaction that was delivered under `reference`.
 */
export const useReportRefund = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportRefund>>, TError,{data: RefundRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof reportRefund>>,
        TError,
        {data: RefundRequest},
        TContext
      > => {

      const mutationOptions = getReportRefundMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary List the oldest transactions that have been unsettled for over 24 hours.
 */
export const listOverdueTransactions = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<UnsettledTransaction[]>(
      {url: `/operator/overdue-transactions`, method: 'GET', signal
    },
      options);
    }
  



export const getListOverdueTransactionsQueryKey = () => {
    return [
    `/operator/overdue-transactions`
    ] as const;
    }

    
export const getListOverdueTransactionsQueryOptions = <TData = Awaited<ReturnType<typeof listOverdueTransactions>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueTransactions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListOverdueTransactionsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listOverdueTransactions>>> = ({ signal }) => listOverdueTransactions(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listOverdueTransactions>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListOverdueTransactionsQueryResult = NonNullable<Awaited<ReturnType<typeof listOverdueTransactions>>>
export type ListOverdueTransactionsQueryError = ErrorType<DefaultErrorResponse>


export function useListOverdueTransactions<TData = Awaited<ReturnType<typeof listOverdueTransactions>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueTransactions>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOverdueTransactions>>,
          TError,
          Awaited<ReturnType<typeof listOverdueTransactions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListOverdueTransactions<TData = Awaited<ReturnType<typeof listOverdueTransactions>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueTransactions>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOverdueTransactions>>,
          TError,
          Awaited<ReturnType<typeof listOverdueTransactions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListOverdueTransactions<TData = Awaited<ReturnType<typeof listOverdueTransactions>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueTransactions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary List the oldest transactions that have been unsettled for over 24 hours.
 */

export function useListOverdueTransactions<TData = Awaited<ReturnType<typeof listOverdueTransactions>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOverdueTransactions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListOverdueTransactionsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary State whether the external system applied the reference `<transaction_id>:<step>`.
 */
export const resolveTransaction = (
    transactionId: string,
    resolutionRequest: ResolutionRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<UnsettledTransaction>(
      {url: `/operator/transactions/${transactionId}/resolution`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: resolutionRequest, signal
    },
      options);
    }
  


export const getResolveTransactionMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof resolveTransaction>>, TError,{transactionId: string;data: ResolutionRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof resolveTransaction>>, TError,{transactionId: string;data: ResolutionRequest}, TContext> => {

const mutationKey = ['resolveTransaction'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof resolveTransaction>>, {transactionId: string;data: ResolutionRequest}> = (props) => {
          const {transactionId,data} = props ?? {};

          return  resolveTransaction(transactionId,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ResolveTransactionMutationResult = NonNullable<Awaited<ReturnType<typeof resolveTransaction>>>
    export type ResolveTransactionMutationBody = ResolutionRequest
    export type ResolveTransactionMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary State whether the external system applied the reference `<transaction_id>:<step>`.
 */
export const useResolveTransaction = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof resolveTransaction>>, TError,{transactionId: string;data: ResolutionRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof resolveTransaction>>,
        TError,
        {transactionId: string;data: ResolutionRequest},
        TContext
      > => {

      const mutationOptions = getResolveTransactionMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const createQuote = (
    quoteRequest: QuoteRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Quote>(
      {url: `/quotes`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quoteRequest, signal
    },
      options);
    }
  


export const getCreateQuoteMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createQuote>>, TError,{data: QuoteRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createQuote>>, TError,{data: QuoteRequest}, TContext> => {

const mutationKey = ['createQuote'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createQuote>>, {data: QuoteRequest}> = (props) => {
          const {data} = props ?? {};

          return  createQuote(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreateQuoteMutationResult = NonNullable<Awaited<ReturnType<typeof createQuote>>>
    export type CreateQuoteMutationBody = QuoteRequest
    export type CreateQuoteMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useCreateQuote = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createQuote>>, TError,{data: QuoteRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createQuote>>,
        TError,
        {data: QuoteRequest},
        TContext
      > => {

      const mutationOptions = getCreateQuoteMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Return the quote's transaction, or void the quote and return null.
 */
export const cancelQuote = (
    quoteId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<QuoteCancellation>(
      {url: `/quotes/${quoteId}/cancel`, method: 'POST', signal
    },
      options);
    }
  


export const getCancelQuoteMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelQuote>>, TError,{quoteId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelQuote>>, TError,{quoteId: string}, TContext> => {

const mutationKey = ['cancelQuote'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelQuote>>, {quoteId: string}> = (props) => {
          const {quoteId} = props ?? {};

          return  cancelQuote(quoteId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CancelQuoteMutationResult = NonNullable<Awaited<ReturnType<typeof cancelQuote>>>
    
    export type CancelQuoteMutationError = ErrorType<DefaultErrorResponse>

    /**
 * @summary Return the quote's transaction, or void the quote and return null.
 */
export const useCancelQuote = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelQuote>>, TError,{quoteId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelQuote>>,
        TError,
        {quoteId: string},
        TContext
      > => {

      const mutationOptions = getCancelQuoteMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Send the one-time code that confirms this quote and no other.
 */
export const requestPaymentOtp = (
    quoteId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<OtpChallenge>(
      {url: `/quotes/${quoteId}/otp`, method: 'POST', signal
    },
      options);
    }
  


export const getRequestPaymentOtpMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestPaymentOtp>>, TError,{quoteId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestPaymentOtp>>, TError,{quoteId: string}, TContext> => {

const mutationKey = ['requestPaymentOtp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestPaymentOtp>>, {quoteId: string}> = (props) => {
          const {quoteId} = props ?? {};

          return  requestPaymentOtp(quoteId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RequestPaymentOtpMutationResult = NonNullable<Awaited<ReturnType<typeof requestPaymentOtp>>>
    
    export type RequestPaymentOtpMutationError = ErrorType<DefaultErrorResponse>

    /**
 * @summary Send the one-time code that confirms this quote and no other.
 */
export const useRequestPaymentOtp = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestPaymentOtp>>, TError,{quoteId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestPaymentOtp>>,
        TError,
        {quoteId: string},
        TContext
      > => {

      const mutationOptions = getRequestPaymentOtpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const submitPayment = (
    paymentRequest: PaymentRequest,
    headers: SubmitPaymentHeaders,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Transaction>(
      {url: `/payments`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: paymentRequest, signal
    },
      options);
    }
  


export const getSubmitPaymentMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof submitPayment>>, TError,{data: PaymentRequest;headers: SubmitPaymentHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof submitPayment>>, TError,{data: PaymentRequest;headers: SubmitPaymentHeaders}, TContext> => {

const mutationKey = ['submitPayment'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof submitPayment>>, {data: PaymentRequest;headers: SubmitPaymentHeaders}> = (props) => {
          const {data,headers} = props ?? {};

          return  submitPayment(data,headers,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SubmitPaymentMutationResult = NonNullable<Awaited<ReturnType<typeof submitPayment>>>
    export type SubmitPaymentMutationBody = PaymentRequest
    export type SubmitPaymentMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useSubmitPayment = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof submitPayment>>, TError,{data: PaymentRequest;headers: SubmitPaymentHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof submitPayment>>,
        TError,
        {data: PaymentRequest;headers: SubmitPaymentHeaders},
        TContext
      > => {

      const mutationOptions = getSubmitPaymentMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getTransaction = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Transaction>(
      {url: `/payments/${transactionId}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetTransactionQueryKey = (transactionId?: string,) => {
    return [
    `/payments/${transactionId}`
    ] as const;
    }

    
export const getGetTransactionQueryOptions = <TData = Awaited<ReturnType<typeof getTransaction>>, TError = ErrorType<DefaultErrorResponse>>(transactionId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTransaction>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetTransactionQueryKey(transactionId);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getTransaction>>> = ({ signal }) => getTransaction(transactionId, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(transactionId), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getTransaction>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetTransactionQueryResult = NonNullable<Awaited<ReturnType<typeof getTransaction>>>
export type GetTransactionQueryError = ErrorType<DefaultErrorResponse>


export function useGetTransaction<TData = Awaited<ReturnType<typeof getTransaction>>, TError = ErrorType<DefaultErrorResponse>>(
 transactionId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTransaction>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getTransaction>>,
          TError,
          Awaited<ReturnType<typeof getTransaction>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetTransaction<TData = Awaited<ReturnType<typeof getTransaction>>, TError = ErrorType<DefaultErrorResponse>>(
 transactionId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTransaction>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getTransaction>>,
          TError,
          Awaited<ReturnType<typeof getTransaction>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetTransaction<TData = Awaited<ReturnType<typeof getTransaction>>, TError = ErrorType<DefaultErrorResponse>>(
 transactionId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTransaction>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetTransaction<TData = Awaited<ReturnType<typeof getTransaction>>, TError = ErrorType<DefaultErrorResponse>>(
 transactionId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTransaction>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetTransactionQueryOptions(transactionId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const searchFines = (
    params: SearchFinesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<FineSearch>(
      {url: `/fines`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getSearchFinesQueryKey = (params?: SearchFinesParams,) => {
    return [
    `/fines`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getSearchFinesQueryOptions = <TData = Awaited<ReturnType<typeof searchFines>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params: SearchFinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchFines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getSearchFinesQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof searchFines>>> = ({ signal }) => searchFines(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof searchFines>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type SearchFinesQueryResult = NonNullable<Awaited<ReturnType<typeof searchFines>>>
export type SearchFinesQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useSearchFines<TData = Awaited<ReturnType<typeof searchFines>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: SearchFinesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchFines>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof searchFines>>,
          TError,
          Awaited<ReturnType<typeof searchFines>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useSearchFines<TData = Awaited<ReturnType<typeof searchFines>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: SearchFinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchFines>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof searchFines>>,
          TError,
          Awaited<ReturnType<typeof searchFines>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useSearchFines<TData = Awaited<ReturnType<typeof searchFines>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: SearchFinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchFines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useSearchFines<TData = Awaited<ReturnType<typeof searchFines>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: SearchFinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchFines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getSearchFinesQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const lookUpRecipient = (
    recipientLookupRequest: RecipientLookupRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Recipient>(
      {url: `/recipients/lookup`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: recipientLookupRequest, signal
    },
      options);
    }
  


export const getLookUpRecipientMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpRecipient>>, TError,{data: RecipientLookupRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof lookUpRecipient>>, TError,{data: RecipientLookupRequest}, TContext> => {

const mutationKey = ['lookUpRecipient'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof lookUpRecipient>>, {data: RecipientLookupRequest}> = (props) => {
          const {data} = props ?? {};

          return  lookUpRecipient(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type LookUpRecipientMutationResult = NonNullable<Awaited<ReturnType<typeof lookUpRecipient>>>
    export type LookUpRecipientMutationBody = RecipientLookupRequest
    export type LookUpRecipientMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useLookUpRecipient = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpRecipient>>, TError,{data: RecipientLookupRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof lookUpRecipient>>,
        TError,
        {data: RecipientLookupRequest},
        TContext
      > => {

      const mutationOptions = getLookUpRecipientMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listRecentRecipients = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<RecentRecipient[]>(
      {url: `/recipients/recent`, method: 'GET', signal
    },
      options);
    }
  



export const getListRecentRecipientsQueryKey = () => {
    return [
    `/recipients/recent`
    ] as const;
    }

    
export const getListRecentRecipientsQueryOptions = <TData = Awaited<ReturnType<typeof listRecentRecipients>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRecentRecipients>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRecentRecipientsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRecentRecipients>>> = ({ signal }) => listRecentRecipients(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listRecentRecipients>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListRecentRecipientsQueryResult = NonNullable<Awaited<ReturnType<typeof listRecentRecipients>>>
export type ListRecentRecipientsQueryError = ErrorType<DefaultErrorResponse>


export function useListRecentRecipients<TData = Awaited<ReturnType<typeof listRecentRecipients>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRecentRecipients>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRecentRecipients>>,
          TError,
          Awaited<ReturnType<typeof listRecentRecipients>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListRecentRecipients<TData = Awaited<ReturnType<typeof listRecentRecipients>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRecentRecipients>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRecentRecipients>>,
          TError,
          Awaited<ReturnType<typeof listRecentRecipients>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListRecentRecipients<TData = Awaited<ReturnType<typeof listRecentRecipients>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRecentRecipients>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListRecentRecipients<TData = Awaited<ReturnType<typeof listRecentRecipients>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRecentRecipients>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListRecentRecipientsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const submitTransfer = (
    transferRequest: TransferRequest,
    headers: SubmitTransferHeaders,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Transaction>(
      {url: `/transfers`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: transferRequest, signal
    },
      options);
    }
  


export const getSubmitTransferMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof submitTransfer>>, TError,{data: TransferRequest;headers: SubmitTransferHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof submitTransfer>>, TError,{data: TransferRequest;headers: SubmitTransferHeaders}, TContext> => {

const mutationKey = ['submitTransfer'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof submitTransfer>>, {data: TransferRequest;headers: SubmitTransferHeaders}> = (props) => {
          const {data,headers} = props ?? {};

          return  submitTransfer(data,headers,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SubmitTransferMutationResult = NonNullable<Awaited<ReturnType<typeof submitTransfer>>>
    export type SubmitTransferMutationBody = TransferRequest
    export type SubmitTransferMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useSubmitTransfer = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof submitTransfer>>, TError,{data: TransferRequest;headers: SubmitTransferHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof submitTransfer>>,
        TError,
        {data: TransferRequest;headers: SubmitTransferHeaders},
        TContext
      > => {

      const mutationOptions = getSubmitTransferMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getPinStatus = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PinStatus>(
      {url: `/pin`, method: 'GET', signal
    },
      options);
    }
  



export const getGetPinStatusQueryKey = () => {
    return [
    `/pin`
    ] as const;
    }

    
export const getGetPinStatusQueryOptions = <TData = Awaited<ReturnType<typeof getPinStatus>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinStatus>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPinStatusQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPinStatus>>> = ({ signal }) => getPinStatus(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPinStatus>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetPinStatusQueryResult = NonNullable<Awaited<ReturnType<typeof getPinStatus>>>
export type GetPinStatusQueryError = ErrorType<DefaultErrorResponse>


export function useGetPinStatus<TData = Awaited<ReturnType<typeof getPinStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinStatus>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPinStatus>>,
          TError,
          Awaited<ReturnType<typeof getPinStatus>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPinStatus<TData = Awaited<ReturnType<typeof getPinStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinStatus>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPinStatus>>,
          TError,
          Awaited<ReturnType<typeof getPinStatus>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPinStatus<TData = Awaited<ReturnType<typeof getPinStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinStatus>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetPinStatus<TData = Awaited<ReturnType<typeof getPinStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinStatus>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetPinStatusQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const createPin = (
    pinRequest: PinRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/pin`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pinRequest, signal
    },
      options);
    }
  


export const getCreatePinMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPin>>, TError,{data: PinRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createPin>>, TError,{data: PinRequest}, TContext> => {

const mutationKey = ['createPin'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createPin>>, {data: PinRequest}> = (props) => {
          const {data} = props ?? {};

          return  createPin(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreatePinMutationResult = NonNullable<Awaited<ReturnType<typeof createPin>>>
    export type CreatePinMutationBody = PinRequest
    export type CreatePinMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useCreatePin = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPin>>, TError,{data: PinRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createPin>>,
        TError,
        {data: PinRequest},
        TContext
      > => {

      const mutationOptions = getCreatePinMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const changePin = (
    pinChange: PinChange,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/pin`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pinChange
    },
      options);
    }
  


export const getChangePinMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changePin>>, TError,{data: PinChange}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof changePin>>, TError,{data: PinChange}, TContext> => {

const mutationKey = ['changePin'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof changePin>>, {data: PinChange}> = (props) => {
          const {data} = props ?? {};

          return  changePin(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ChangePinMutationResult = NonNullable<Awaited<ReturnType<typeof changePin>>>
    export type ChangePinMutationBody = PinChange
    export type ChangePinMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useChangePin = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changePin>>, TError,{data: PinChange}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof changePin>>,
        TError,
        {data: PinChange},
        TContext
      > => {

      const mutationOptions = getChangePinMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const verifyPin = (
    pinRequest: PinRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/pin/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pinRequest, signal
    },
      options);
    }
  


export const getVerifyPinMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyPin>>, TError,{data: PinRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof verifyPin>>, TError,{data: PinRequest}, TContext> => {

const mutationKey = ['verifyPin'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof verifyPin>>, {data: PinRequest}> = (props) => {
          const {data} = props ?? {};

          return  verifyPin(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type VerifyPinMutationResult = NonNullable<Awaited<ReturnType<typeof verifyPin>>>
    export type VerifyPinMutationBody = PinRequest
    export type VerifyPinMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useVerifyPin = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyPin>>, TError,{data: PinRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof verifyPin>>,
        TError,
        {data: PinRequest},
        TContext
      > => {

      const mutationOptions = getVerifyPinMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getPinReset = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PinReset>(
      {url: `/pin/reset`, method: 'GET', signal
    },
      options);
    }
  



export const getGetPinResetQueryKey = () => {
    return [
    `/pin/reset`
    ] as const;
    }

    
export const getGetPinResetQueryOptions = <TData = Awaited<ReturnType<typeof getPinReset>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinReset>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPinResetQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPinReset>>> = ({ signal }) => getPinReset(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPinReset>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetPinResetQueryResult = NonNullable<Awaited<ReturnType<typeof getPinReset>>>
export type GetPinResetQueryError = ErrorType<DefaultErrorResponse>


export function useGetPinReset<TData = Awaited<ReturnType<typeof getPinReset>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinReset>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPinReset>>,
          TError,
          Awaited<ReturnType<typeof getPinReset>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPinReset<TData = Awaited<ReturnType<typeof getPinReset>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinReset>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPinReset>>,
          TError,
          Awaited<ReturnType<typeof getPinReset>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPinReset<TData = Awaited<ReturnType<typeof getPinReset>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinReset>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetPinReset<TData = Awaited<ReturnType<typeof getPinReset>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPinReset>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetPinResetQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Replace the PIN with `newPin` in 24 hours, and tell every device.
 */
export const startPinReset = (
    pinResetRequest: PinResetRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PinReset>(
      {url: `/pin/reset`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pinResetRequest, signal
    },
      options);
    }
  


export const getStartPinResetMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof startPinReset>>, TError,{data: PinResetRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof startPinReset>>, TError,{data: PinResetRequest}, TContext> => {

const mutationKey = ['startPinReset'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof startPinReset>>, {data: PinResetRequest}> = (props) => {
          const {data} = props ?? {};

          return  startPinReset(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type StartPinResetMutationResult = NonNullable<Awaited<ReturnType<typeof startPinReset>>>
    export type StartPinResetMutationBody = PinResetRequest
    export type StartPinResetMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Replace the PIN with `newPin` in 24 hours, and tell every device.
 */
export const useStartPinReset = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof startPinReset>>, TError,{data: PinResetRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof startPinReset>>,
        TError,
        {data: PinResetRequest},
        TContext
      > => {

      const mutationOptions = getStartPinResetMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const cancelPinReset = (
    
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/pin/reset`, method: 'DELETE'
    },
      options);
    }
  


export const getCancelPinResetMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelPinReset>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelPinReset>>, TError,void, TContext> => {

const mutationKey = ['cancelPinReset'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelPinReset>>, void> = () => {
          

          return  cancelPinReset(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CancelPinResetMutationResult = NonNullable<Awaited<ReturnType<typeof cancelPinReset>>>
    
    export type CancelPinResetMutationError = ErrorType<DefaultErrorResponse>

    export const useCancelPinReset = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelPinReset>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelPinReset>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getCancelPinResetMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const requestPinResetOtp = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<OtpChallenge>(
      {url: `/pin/reset/otp`, method: 'POST', signal
    },
      options);
    }
  


export const getRequestPinResetOtpMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestPinResetOtp>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestPinResetOtp>>, TError,void, TContext> => {

const mutationKey = ['requestPinResetOtp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestPinResetOtp>>, void> = () => {
          

          return  requestPinResetOtp(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RequestPinResetOtpMutationResult = NonNullable<Awaited<ReturnType<typeof requestPinResetOtp>>>
    
    export type RequestPinResetOtpMutationError = ErrorType<DefaultErrorResponse>

    export const useRequestPinResetOtp = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestPinResetOtp>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestPinResetOtp>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getRequestPinResetOtpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Credit points to a subscriber, once per `eventId`.
 */
export const creditPoints = (
    pointsCredit: PointsCredit,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PointsCreditResult>(
      {url: `/operator/points`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pointsCredit, signal
    },
      options);
    }
  


export const getCreditPointsMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof creditPoints>>, TError,{data: PointsCredit}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof creditPoints>>, TError,{data: PointsCredit}, TContext> => {

const mutationKey = ['creditPoints'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof creditPoints>>, {data: PointsCredit}> = (props) => {
          const {data} = props ?? {};

          return  creditPoints(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreditPointsMutationResult = NonNullable<Awaited<ReturnType<typeof creditPoints>>>
    export type CreditPointsMutationBody = PointsCredit
    export type CreditPointsMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Credit points to a subscriber, once per `eventId`.
 */
export const useCreditPoints = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof creditPoints>>, TError,{data: PointsCredit}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof creditPoints>>,
        TError,
        {data: PointsCredit},
        TContext
      > => {

      const mutationOptions = getCreditPointsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listRewards = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<RewardList>(
      {url: `/rewards`, method: 'GET', signal
    },
      options);
    }
  



export const getListRewardsQueryKey = () => {
    return [
    `/rewards`
    ] as const;
    }

    
export const getListRewardsQueryOptions = <TData = Awaited<ReturnType<typeof listRewards>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRewards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRewardsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRewards>>> = ({ signal }) => listRewards(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listRewards>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListRewardsQueryResult = NonNullable<Awaited<ReturnType<typeof listRewards>>>
export type ListRewardsQueryError = ErrorType<DefaultErrorResponse>


export function useListRewards<TData = Awaited<ReturnType<typeof listRewards>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRewards>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRewards>>,
          TError,
          Awaited<ReturnType<typeof listRewards>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListRewards<TData = Awaited<ReturnType<typeof listRewards>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRewards>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRewards>>,
          TError,
          Awaited<ReturnType<typeof listRewards>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListRewards<TData = Awaited<ReturnType<typeof listRewards>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRewards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListRewards<TData = Awaited<ReturnType<typeof listRewards>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRewards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListRewardsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listPointsEntries = (
    msisdn: string,
    params?: ListPointsEntriesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PointsEntryPage>(
      {url: `/lines/${msisdn}/points/entries`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListPointsEntriesQueryKey = (msisdn?: string,
    params?: ListPointsEntriesParams,) => {
    return [
    `/lines/${msisdn}/points/entries`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListPointsEntriesQueryOptions = <TData = Awaited<ReturnType<typeof listPointsEntries>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(msisdn: string,
    params?: ListPointsEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPointsEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPointsEntriesQueryKey(msisdn,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPointsEntries>>> = ({ signal }) => listPointsEntries(msisdn,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(msisdn), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPointsEntries>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListPointsEntriesQueryResult = NonNullable<Awaited<ReturnType<typeof listPointsEntries>>>
export type ListPointsEntriesQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useListPointsEntries<TData = Awaited<ReturnType<typeof listPointsEntries>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 msisdn: string,
    params: undefined |  ListPointsEntriesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPointsEntries>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPointsEntries>>,
          TError,
          Awaited<ReturnType<typeof listPointsEntries>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListPointsEntries<TData = Awaited<ReturnType<typeof listPointsEntries>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 msisdn: string,
    params?: ListPointsEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPointsEntries>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPointsEntries>>,
          TError,
          Awaited<ReturnType<typeof listPointsEntries>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListPointsEntries<TData = Awaited<ReturnType<typeof listPointsEntries>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 msisdn: string,
    params?: ListPointsEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPointsEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListPointsEntries<TData = Awaited<ReturnType<typeof listPointsEntries>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 msisdn: string,
    params?: ListPointsEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPointsEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListPointsEntriesQueryOptions(msisdn,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const exchangePoints = (
    msisdn: string,
    exchangeRequest: ExchangeRequest,
    headers: ExchangePointsHeaders,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PointsExchange>(
      {url: `/lines/${msisdn}/points/exchanges`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: exchangeRequest, signal
    },
      options);
    }
  


export const getExchangePointsMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof exchangePoints>>, TError,{msisdn: string;data: ExchangeRequest;headers: ExchangePointsHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof exchangePoints>>, TError,{msisdn: string;data: ExchangeRequest;headers: ExchangePointsHeaders}, TContext> => {

const mutationKey = ['exchangePoints'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof exchangePoints>>, {msisdn: string;data: ExchangeRequest;headers: ExchangePointsHeaders}> = (props) => {
          const {msisdn,data,headers} = props ?? {};

          return  exchangePoints(msisdn,data,headers,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ExchangePointsMutationResult = NonNullable<Awaited<ReturnType<typeof exchangePoints>>>
    export type ExchangePointsMutationBody = ExchangeRequest
    export type ExchangePointsMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useExchangePoints = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof exchangePoints>>, TError,{msisdn: string;data: ExchangeRequest;headers: ExchangePointsHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof exchangePoints>>,
        TError,
        {msisdn: string;data: ExchangeRequest;headers: ExchangePointsHeaders},
        TContext
      > => {

      const mutationOptions = getExchangePointsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getProfile = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Profile>(
      {url: `/profile`, method: 'GET', signal
    },
      options);
    }
  



export const getGetProfileQueryKey = () => {
    return [
    `/profile`
    ] as const;
    }

    
export const getGetProfileQueryOptions = <TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetProfileQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getProfile>>> = ({ signal }) => getProfile(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetProfileQueryResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>
export type GetProfileQueryError = ErrorType<DefaultErrorResponse>


export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProfile>>,
          TError,
          Awaited<ReturnType<typeof getProfile>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProfile>>,
          TError,
          Awaited<ReturnType<typeof getProfile>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetProfile<TData = Awaited<ReturnType<typeof getProfile>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProfile>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetProfileQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const updateProfile = (
    profileChange: ProfileChange,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Profile>(
      {url: `/profile`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: profileChange
    },
      options);
    }
  


export const getUpdateProfileMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateProfile>>, TError,{data: ProfileChange}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateProfile>>, TError,{data: ProfileChange}, TContext> => {

const mutationKey = ['updateProfile'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateProfile>>, {data: ProfileChange}> = (props) => {
          const {data} = props ?? {};

          return  updateProfile(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UpdateProfileMutationResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>
    export type UpdateProfileMutationBody = ProfileChange
    export type UpdateProfileMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useUpdateProfile = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateProfile>>, TError,{data: ProfileChange}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateProfile>>,
        TError,
        {data: ProfileChange},
        TContext
      > => {

      const mutationOptions = getUpdateProfileMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const requestEmailOtp = (
    emailAddress: EmailAddress,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<OtpChallenge>(
      {url: `/profile/email/otp`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: emailAddress, signal
    },
      options);
    }
  


export const getRequestEmailOtpMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestEmailOtp>>, TError,{data: EmailAddress}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestEmailOtp>>, TError,{data: EmailAddress}, TContext> => {

const mutationKey = ['requestEmailOtp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestEmailOtp>>, {data: EmailAddress}> = (props) => {
          const {data} = props ?? {};

          return  requestEmailOtp(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RequestEmailOtpMutationResult = NonNullable<Awaited<ReturnType<typeof requestEmailOtp>>>
    export type RequestEmailOtpMutationBody = EmailAddress
    export type RequestEmailOtpMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useRequestEmailOtp = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestEmailOtp>>, TError,{data: EmailAddress}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestEmailOtp>>,
        TError,
        {data: EmailAddress},
        TContext
      > => {

      const mutationOptions = getRequestEmailOtpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const confirmEmail = (
    emailConfirmation: EmailConfirmation,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Profile>(
      {url: `/profile/email`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: emailConfirmation
    },
      options);
    }
  


export const getConfirmEmailMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmEmail>>, TError,{data: EmailConfirmation}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof confirmEmail>>, TError,{data: EmailConfirmation}, TContext> => {

const mutationKey = ['confirmEmail'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof confirmEmail>>, {data: EmailConfirmation}> = (props) => {
          const {data} = props ?? {};

          return  confirmEmail(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ConfirmEmailMutationResult = NonNullable<Awaited<ReturnType<typeof confirmEmail>>>
    export type ConfirmEmailMutationBody = EmailConfirmation
    export type ConfirmEmailMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useConfirmEmail = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmEmail>>, TError,{data: EmailConfirmation}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof confirmEmail>>,
        TError,
        {data: EmailConfirmation},
        TContext
      > => {

      const mutationOptions = getConfirmEmailMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const removeEmail = (
    
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Profile>(
      {url: `/profile/email`, method: 'DELETE'
    },
      options);
    }
  


export const getRemoveEmailMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeEmail>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof removeEmail>>, TError,void, TContext> => {

const mutationKey = ['removeEmail'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof removeEmail>>, void> = () => {
          

          return  removeEmail(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RemoveEmailMutationResult = NonNullable<Awaited<ReturnType<typeof removeEmail>>>
    
    export type RemoveEmailMutationError = ErrorType<DefaultErrorResponse>

    export const useRemoveEmail = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removeEmail>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof removeEmail>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getRemoveEmailMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const sendReceiptEmail = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<EmailAddress>(
      {url: `/payments/${transactionId}/receipt-email`, method: 'POST', signal
    },
      options);
    }
  


export const getSendReceiptEmailMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendReceiptEmail>>, TError,{transactionId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof sendReceiptEmail>>, TError,{transactionId: string}, TContext> => {

const mutationKey = ['sendReceiptEmail'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof sendReceiptEmail>>, {transactionId: string}> = (props) => {
          const {transactionId} = props ?? {};

          return  sendReceiptEmail(transactionId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SendReceiptEmailMutationResult = NonNullable<Awaited<ReturnType<typeof sendReceiptEmail>>>
    
    export type SendReceiptEmailMutationError = ErrorType<DefaultErrorResponse>

    export const useSendReceiptEmail = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendReceiptEmail>>, TError,{transactionId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof sendReceiptEmail>>,
        TError,
        {transactionId: string},
        TContext
      > => {

      const mutationOptions = getSendReceiptEmailMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listDevices = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<DeviceList>(
      {url: `/devices`, method: 'GET', signal
    },
      options);
    }
  



export const getListDevicesQueryKey = () => {
    return [
    `/devices`
    ] as const;
    }

    
export const getListDevicesQueryOptions = <TData = Awaited<ReturnType<typeof listDevices>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDevices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListDevicesQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listDevices>>> = ({ signal }) => listDevices(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listDevices>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListDevicesQueryResult = NonNullable<Awaited<ReturnType<typeof listDevices>>>
export type ListDevicesQueryError = ErrorType<DefaultErrorResponse>


export function useListDevices<TData = Awaited<ReturnType<typeof listDevices>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDevices>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDevices>>,
          TError,
          Awaited<ReturnType<typeof listDevices>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListDevices<TData = Awaited<ReturnType<typeof listDevices>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDevices>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDevices>>,
          TError,
          Awaited<ReturnType<typeof listDevices>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListDevices<TData = Awaited<ReturnType<typeof listDevices>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDevices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListDevices<TData = Awaited<ReturnType<typeof listDevices>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDevices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListDevicesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const signOutDevice = (
    deviceId: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/devices/${deviceId}`, method: 'DELETE'
    },
      options);
    }
  


export const getSignOutDeviceMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutDevice>>, TError,{deviceId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signOutDevice>>, TError,{deviceId: string}, TContext> => {

const mutationKey = ['signOutDevice'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOutDevice>>, {deviceId: string}> = (props) => {
          const {deviceId} = props ?? {};

          return  signOutDevice(deviceId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SignOutDeviceMutationResult = NonNullable<Awaited<ReturnType<typeof signOutDevice>>>
    
    export type SignOutDeviceMutationError = ErrorType<DefaultErrorResponse>

    export const useSignOutDevice = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutDevice>>, TError,{deviceId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOutDevice>>,
        TError,
        {deviceId: string},
        TContext
      > => {

      const mutationOptions = getSignOutDeviceMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const signOutOtherDevices = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<void>(
      {url: `/devices/sign-out-others`, method: 'POST', signal
    },
      options);
    }
  


export const getSignOutOtherDevicesMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext> => {

const mutationKey = ['signOutOtherDevices'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOutOtherDevices>>, void> = () => {
          

          return  signOutOtherDevices(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SignOutOtherDevicesMutationResult = NonNullable<Awaited<ReturnType<typeof signOutOtherDevices>>>
    
    export type SignOutOtherDevicesMutationError = ErrorType<DefaultErrorResponse>

    export const useSignOutOtherDevices = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOutOtherDevices>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getSignOutOtherDevicesMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listProviders = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Provider[]>(
      {url: `/providers`, method: 'GET', signal
    },
      options);
    }
  



export const getListProvidersQueryKey = () => {
    return [
    `/providers`
    ] as const;
    }

    
export const getListProvidersQueryOptions = <TData = Awaited<ReturnType<typeof listProviders>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProviders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListProvidersQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listProviders>>> = ({ signal }) => listProviders(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listProviders>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListProvidersQueryResult = NonNullable<Awaited<ReturnType<typeof listProviders>>>
export type ListProvidersQueryError = ErrorType<DefaultErrorResponse>


export function useListProviders<TData = Awaited<ReturnType<typeof listProviders>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProviders>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProviders>>,
          TError,
          Awaited<ReturnType<typeof listProviders>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListProviders<TData = Awaited<ReturnType<typeof listProviders>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProviders>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProviders>>,
          TError,
          Awaited<ReturnType<typeof listProviders>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListProviders<TData = Awaited<ReturnType<typeof listProviders>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProviders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListProviders<TData = Awaited<ReturnType<typeof listProviders>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProviders>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListProvidersQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const lookUpProviderAccount = (
    providerId: string,
    accountLookupRequest: AccountLookupRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ProviderAccount>(
      {url: `/providers/${providerId}/lookup`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: accountLookupRequest, signal
    },
      options);
    }
  


export const getLookUpProviderAccountMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpProviderAccount>>, TError,{providerId: string;data: AccountLookupRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof lookUpProviderAccount>>, TError,{providerId: string;data: AccountLookupRequest}, TContext> => {

const mutationKey = ['lookUpProviderAccount'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof lookUpProviderAccount>>, {providerId: string;data: AccountLookupRequest}> = (props) => {
          const {providerId,data} = props ?? {};

          return  lookUpProviderAccount(providerId,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type LookUpProviderAccountMutationResult = NonNullable<Awaited<ReturnType<typeof lookUpProviderAccount>>>
    export type LookUpProviderAccountMutationBody = AccountLookupRequest
    export type LookUpProviderAccountMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useLookUpProviderAccount = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpProviderAccount>>, TError,{providerId: string;data: AccountLookupRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof lookUpProviderAccount>>,
        TError,
        {providerId: string;data: AccountLookupRequest},
        TContext
      > => {

      const mutationOptions = getLookUpProviderAccountMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listSchedules = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Schedule[]>(
      {url: `/schedules`, method: 'GET', signal
    },
      options);
    }
  



export const getListSchedulesQueryKey = () => {
    return [
    `/schedules`
    ] as const;
    }

    
export const getListSchedulesQueryOptions = <TData = Awaited<ReturnType<typeof listSchedules>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSchedules>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListSchedulesQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listSchedules>>> = ({ signal }) => listSchedules(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listSchedules>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListSchedulesQueryResult = NonNullable<Awaited<ReturnType<typeof listSchedules>>>
export type ListSchedulesQueryError = ErrorType<DefaultErrorResponse>


export function useListSchedules<TData = Awaited<ReturnType<typeof listSchedules>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSchedules>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSchedules>>,
          TError,
          Awaited<ReturnType<typeof listSchedules>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListSchedules<TData = Awaited<ReturnType<typeof listSchedules>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSchedules>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSchedules>>,
          TError,
          Awaited<ReturnType<typeof listSchedules>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListSchedules<TData = Awaited<ReturnType<typeof listSchedules>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSchedules>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListSchedules<TData = Awaited<ReturnType<typeof listSchedules>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSchedules>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListSchedulesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const createSchedule = (
    scheduleRequest: ScheduleRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Schedule>(
      {url: `/schedules`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: scheduleRequest, signal
    },
      options);
    }
  


export const getCreateScheduleMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createSchedule>>, TError,{data: ScheduleRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createSchedule>>, TError,{data: ScheduleRequest}, TContext> => {

const mutationKey = ['createSchedule'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createSchedule>>, {data: ScheduleRequest}> = (props) => {
          const {data} = props ?? {};

          return  createSchedule(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreateScheduleMutationResult = NonNullable<Awaited<ReturnType<typeof createSchedule>>>
    export type CreateScheduleMutationBody = ScheduleRequest
    export type CreateScheduleMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useCreateSchedule = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createSchedule>>, TError,{data: ScheduleRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createSchedule>>,
        TError,
        {data: ScheduleRequest},
        TContext
      > => {

      const mutationOptions = getCreateScheduleMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const updateSchedule = (
    scheduleId: string,
    scheduleTerms: ScheduleTerms,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Schedule>(
      {url: `/schedules/${scheduleId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: scheduleTerms
    },
      options);
    }
  


export const getUpdateScheduleMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateSchedule>>, TError,{scheduleId: string;data: ScheduleTerms}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateSchedule>>, TError,{scheduleId: string;data: ScheduleTerms}, TContext> => {

const mutationKey = ['updateSchedule'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateSchedule>>, {scheduleId: string;data: ScheduleTerms}> = (props) => {
          const {scheduleId,data} = props ?? {};

          return  updateSchedule(scheduleId,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UpdateScheduleMutationResult = NonNullable<Awaited<ReturnType<typeof updateSchedule>>>
    export type UpdateScheduleMutationBody = ScheduleTerms
    export type UpdateScheduleMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useUpdateSchedule = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateSchedule>>, TError,{scheduleId: string;data: ScheduleTerms}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateSchedule>>,
        TError,
        {scheduleId: string;data: ScheduleTerms},
        TContext
      > => {

      const mutationOptions = getUpdateScheduleMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const deleteSchedule = (
    scheduleId: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/schedules/${scheduleId}`, method: 'DELETE'
    },
      options);
    }
  


export const getDeleteScheduleMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteSchedule>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteSchedule>>, TError,{scheduleId: string}, TContext> => {

const mutationKey = ['deleteSchedule'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteSchedule>>, {scheduleId: string}> = (props) => {
          const {scheduleId} = props ?? {};

          return  deleteSchedule(scheduleId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type DeleteScheduleMutationResult = NonNullable<Awaited<ReturnType<typeof deleteSchedule>>>
    
    export type DeleteScheduleMutationError = ErrorType<DefaultErrorResponse>

    export const useDeleteSchedule = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteSchedule>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteSchedule>>,
        TError,
        {scheduleId: string},
        TContext
      > => {

      const mutationOptions = getDeleteScheduleMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const pauseSchedule = (
    scheduleId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Schedule>(
      {url: `/schedules/${scheduleId}/pause`, method: 'POST', signal
    },
      options);
    }
  


export const getPauseScheduleMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof pauseSchedule>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof pauseSchedule>>, TError,{scheduleId: string}, TContext> => {

const mutationKey = ['pauseSchedule'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof pauseSchedule>>, {scheduleId: string}> = (props) => {
          const {scheduleId} = props ?? {};

          return  pauseSchedule(scheduleId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type PauseScheduleMutationResult = NonNullable<Awaited<ReturnType<typeof pauseSchedule>>>
    
    export type PauseScheduleMutationError = ErrorType<DefaultErrorResponse>

    export const usePauseSchedule = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof pauseSchedule>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof pauseSchedule>>,
        TError,
        {scheduleId: string},
        TContext
      > => {

      const mutationOptions = getPauseScheduleMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const resumeSchedule = (
    scheduleId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Schedule>(
      {url: `/schedules/${scheduleId}/resume`, method: 'POST', signal
    },
      options);
    }
  


export const getResumeScheduleMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof resumeSchedule>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof resumeSchedule>>, TError,{scheduleId: string}, TContext> => {

const mutationKey = ['resumeSchedule'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof resumeSchedule>>, {scheduleId: string}> = (props) => {
          const {scheduleId} = props ?? {};

          return  resumeSchedule(scheduleId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ResumeScheduleMutationResult = NonNullable<Awaited<ReturnType<typeof resumeSchedule>>>
    
    export type ResumeScheduleMutationError = ErrorType<DefaultErrorResponse>

    export const useResumeSchedule = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof resumeSchedule>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof resumeSchedule>>,
        TError,
        {scheduleId: string},
        TContext
      > => {

      const mutationOptions = getResumeScheduleMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Price Pay now for a failed schedule. The quote is paid through POST /payments.
 */
export const quoteFailedRun = (
    scheduleId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Quote>(
      {url: `/schedules/${scheduleId}/quotes`, method: 'POST', signal
    },
      options);
    }
  


export const getQuoteFailedRunMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof quoteFailedRun>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof quoteFailedRun>>, TError,{scheduleId: string}, TContext> => {

const mutationKey = ['quoteFailedRun'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof quoteFailedRun>>, {scheduleId: string}> = (props) => {
          const {scheduleId} = props ?? {};

          return  quoteFailedRun(scheduleId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type QuoteFailedRunMutationResult = NonNullable<Awaited<ReturnType<typeof quoteFailedRun>>>
    
    export type QuoteFailedRunMutationError = ErrorType<DefaultErrorResponse>

    /**
 * @summary Price Pay now for a failed schedule. The quote is paid through POST /payments.
 */
export const useQuoteFailedRun = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof quoteFailedRun>>, TError,{scheduleId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof quoteFailedRun>>,
        TError,
        {scheduleId: string},
        TContext
      > => {

      const mutationOptions = getQuoteFailedRunMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listScheduleRuns = (
    scheduleId: string,
    params?: ListScheduleRunsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ScheduleRunPage>(
      {url: `/schedules/${scheduleId}/runs`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListScheduleRunsQueryKey = (scheduleId?: string,
    params?: ListScheduleRunsParams,) => {
    return [
    `/schedules/${scheduleId}/runs`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListScheduleRunsQueryOptions = <TData = Awaited<ReturnType<typeof listScheduleRuns>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(scheduleId: string,
    params?: ListScheduleRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listScheduleRuns>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListScheduleRunsQueryKey(scheduleId,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listScheduleRuns>>> = ({ signal }) => listScheduleRuns(scheduleId,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(scheduleId), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listScheduleRuns>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListScheduleRunsQueryResult = NonNullable<Awaited<ReturnType<typeof listScheduleRuns>>>
export type ListScheduleRunsQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useListScheduleRuns<TData = Awaited<ReturnType<typeof listScheduleRuns>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 scheduleId: string,
    params: undefined |  ListScheduleRunsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listScheduleRuns>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listScheduleRuns>>,
          TError,
          Awaited<ReturnType<typeof listScheduleRuns>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListScheduleRuns<TData = Awaited<ReturnType<typeof listScheduleRuns>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 scheduleId: string,
    params?: ListScheduleRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listScheduleRuns>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listScheduleRuns>>,
          TError,
          Awaited<ReturnType<typeof listScheduleRuns>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListScheduleRuns<TData = Awaited<ReturnType<typeof listScheduleRuns>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 scheduleId: string,
    params?: ListScheduleRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listScheduleRuns>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListScheduleRuns<TData = Awaited<ReturnType<typeof listScheduleRuns>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 scheduleId: string,
    params?: ListScheduleRunsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listScheduleRuns>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListScheduleRunsQueryOptions(scheduleId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listAutoTopUps = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<AutoTopUp[]>(
      {url: `/auto-top-ups`, method: 'GET', signal
    },
      options);
    }
  



export const getListAutoTopUpsQueryKey = () => {
    return [
    `/auto-top-ups`
    ] as const;
    }

    
export const getListAutoTopUpsQueryOptions = <TData = Awaited<ReturnType<typeof listAutoTopUps>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAutoTopUps>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAutoTopUpsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAutoTopUps>>> = ({ signal }) => listAutoTopUps(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listAutoTopUps>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListAutoTopUpsQueryResult = NonNullable<Awaited<ReturnType<typeof listAutoTopUps>>>
export type ListAutoTopUpsQueryError = ErrorType<DefaultErrorResponse>


export function useListAutoTopUps<TData = Awaited<ReturnType<typeof listAutoTopUps>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAutoTopUps>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAutoTopUps>>,
          TError,
          Awaited<ReturnType<typeof listAutoTopUps>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListAutoTopUps<TData = Awaited<ReturnType<typeof listAutoTopUps>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAutoTopUps>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAutoTopUps>>,
          TError,
          Awaited<ReturnType<typeof listAutoTopUps>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListAutoTopUps<TData = Awaited<ReturnType<typeof listAutoTopUps>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAutoTopUps>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListAutoTopUps<TData = Awaited<ReturnType<typeof listAutoTopUps>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAutoTopUps>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListAutoTopUpsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const saveAutoTopUp = (
    msisdn: string,
    autoTopUpRequest: AutoTopUpRequest,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/lines/${msisdn}/auto-top-up`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: autoTopUpRequest
    },
      options);
    }
  


export const getSaveAutoTopUpMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveAutoTopUp>>, TError,{msisdn: string;data: AutoTopUpRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof saveAutoTopUp>>, TError,{msisdn: string;data: AutoTopUpRequest}, TContext> => {

const mutationKey = ['saveAutoTopUp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof saveAutoTopUp>>, {msisdn: string;data: AutoTopUpRequest}> = (props) => {
          const {msisdn,data} = props ?? {};

          return  saveAutoTopUp(msisdn,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SaveAutoTopUpMutationResult = NonNullable<Awaited<ReturnType<typeof saveAutoTopUp>>>
    export type SaveAutoTopUpMutationBody = AutoTopUpRequest
    export type SaveAutoTopUpMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useSaveAutoTopUp = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveAutoTopUp>>, TError,{msisdn: string;data: AutoTopUpRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof saveAutoTopUp>>,
        TError,
        {msisdn: string;data: AutoTopUpRequest},
        TContext
      > => {

      const mutationOptions = getSaveAutoTopUpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const deleteAutoTopUp = (
    msisdn: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/lines/${msisdn}/auto-top-up`, method: 'DELETE'
    },
      options);
    }
  


export const getDeleteAutoTopUpMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAutoTopUp>>, TError,{msisdn: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteAutoTopUp>>, TError,{msisdn: string}, TContext> => {

const mutationKey = ['deleteAutoTopUp'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteAutoTopUp>>, {msisdn: string}> = (props) => {
          const {msisdn} = props ?? {};

          return  deleteAutoTopUp(msisdn,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type DeleteAutoTopUpMutationResult = NonNullable<Awaited<ReturnType<typeof deleteAutoTopUp>>>
    
    export type DeleteAutoTopUpMutationError = ErrorType<DefaultErrorResponse>

    export const useDeleteAutoTopUp = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAutoTopUp>>, TError,{msisdn: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteAutoTopUp>>,
        TError,
        {msisdn: string},
        TContext
      > => {

      const mutationOptions = getDeleteAutoTopUpMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Sign out every device of the account whose primary line is `msisdn`.
 */
export const revokeAccountSessions = (
    sessionRevocationRequest: SessionRevocationRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<SessionRevocation>(
      {url: `/operator/session-revocations`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sessionRevocationRequest, signal
    },
      options);
    }
  


export const getRevokeAccountSessionsMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revokeAccountSessions>>, TError,{data: SessionRevocationRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof revokeAccountSessions>>, TError,{data: SessionRevocationRequest}, TContext> => {

const mutationKey = ['revokeAccountSessions'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof revokeAccountSessions>>, {data: SessionRevocationRequest}> = (props) => {
          const {data} = props ?? {};

          return  revokeAccountSessions(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RevokeAccountSessionsMutationResult = NonNullable<Awaited<ReturnType<typeof revokeAccountSessions>>>
    export type RevokeAccountSessionsMutationBody = SessionRevocationRequest
    export type RevokeAccountSessionsMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Sign out every device of the account whose primary line is `msisdn`.
 */
export const useRevokeAccountSessions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revokeAccountSessions>>, TError,{data: SessionRevocationRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof revokeAccountSessions>>,
        TError,
        {data: SessionRevocationRequest},
        TContext
      > => {

      const mutationOptions = getRevokeAccountSessionsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * @summary Return all that a session sees of the account while a SIM change restricts it.
 */
export const getRestriction = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Restriction>(
      {url: `/restriction`, method: 'GET', signal
    },
      options);
    }
  



export const getGetRestrictionQueryKey = () => {
    return [
    `/restriction`
    ] as const;
    }

    
export const getGetRestrictionQueryOptions = <TData = Awaited<ReturnType<typeof getRestriction>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRestriction>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetRestrictionQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getRestriction>>> = ({ signal }) => getRestriction(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getRestriction>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetRestrictionQueryResult = NonNullable<Awaited<ReturnType<typeof getRestriction>>>
export type GetRestrictionQueryError = ErrorType<DefaultErrorResponse>


export function useGetRestriction<TData = Awaited<ReturnType<typeof getRestriction>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRestriction>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRestriction>>,
          TError,
          Awaited<ReturnType<typeof getRestriction>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetRestriction<TData = Awaited<ReturnType<typeof getRestriction>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRestriction>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRestriction>>,
          TError,
          Awaited<ReturnType<typeof getRestriction>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetRestriction<TData = Awaited<ReturnType<typeof getRestriction>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRestriction>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary Return all that a session sees of the account while a SIM change restricts it.
 */

export function useGetRestriction<TData = Awaited<ReturnType<typeof getRestriction>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRestriction>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetRestrictionQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Return what prevents the account's closure.
 */
export const getClosureStatus = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ClosureStatus>(
      {url: `/account/closure`, method: 'GET', signal
    },
      options);
    }
  



export const getGetClosureStatusQueryKey = () => {
    return [
    `/account/closure`
    ] as const;
    }

    
export const getGetClosureStatusQueryOptions = <TData = Awaited<ReturnType<typeof getClosureStatus>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClosureStatus>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetClosureStatusQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getClosureStatus>>> = ({ signal }) => getClosureStatus(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getClosureStatus>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetClosureStatusQueryResult = NonNullable<Awaited<ReturnType<typeof getClosureStatus>>>
export type GetClosureStatusQueryError = ErrorType<DefaultErrorResponse>


export function useGetClosureStatus<TData = Awaited<ReturnType<typeof getClosureStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClosureStatus>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getClosureStatus>>,
          TError,
          Awaited<ReturnType<typeof getClosureStatus>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetClosureStatus<TData = Awaited<ReturnType<typeof getClosureStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClosureStatus>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getClosureStatus>>,
          TError,
          Awaited<ReturnType<typeof getClosureStatus>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetClosureStatus<TData = Awaited<ReturnType<typeof getClosureStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClosureStatus>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary Return what prevents the account's closure.
 */

export function useGetClosureStatus<TData = Awaited<ReturnType<typeof getClosureStatus>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClosureStatus>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetClosureStatusQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const closeAccount = (
    
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/account`, method: 'DELETE'
    },
      options);
    }
  


export const getCloseAccountMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof closeAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof closeAccount>>, TError,void, TContext> => {

const mutationKey = ['closeAccount'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof closeAccount>>, void> = () => {
          

          return  closeAccount(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CloseAccountMutationResult = NonNullable<Awaited<ReturnType<typeof closeAccount>>>
    
    export type CloseAccountMutationError = ErrorType<DefaultErrorResponse>

    export const useCloseAccount = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof closeAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof closeAccount>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getCloseAccountMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listTemplates = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Template[]>(
      {url: `/templates`, method: 'GET', signal
    },
      options);
    }
  



export const getListTemplatesQueryKey = () => {
    return [
    `/templates`
    ] as const;
    }

    
export const getListTemplatesQueryOptions = <TData = Awaited<ReturnType<typeof listTemplates>>, TError = ErrorType<DefaultErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTemplates>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListTemplatesQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listTemplates>>> = ({ signal }) => listTemplates(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listTemplates>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListTemplatesQueryResult = NonNullable<Awaited<ReturnType<typeof listTemplates>>>
export type ListTemplatesQueryError = ErrorType<DefaultErrorResponse>


export function useListTemplates<TData = Awaited<ReturnType<typeof listTemplates>>, TError = ErrorType<DefaultErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTemplates>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTemplates>>,
          TError,
          Awaited<ReturnType<typeof listTemplates>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListTemplates<TData = Awaited<ReturnType<typeof listTemplates>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTemplates>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTemplates>>,
          TError,
          Awaited<ReturnType<typeof listTemplates>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListTemplates<TData = Awaited<ReturnType<typeof listTemplates>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTemplates>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListTemplates<TData = Awaited<ReturnType<typeof listTemplates>>, TError = ErrorType<DefaultErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTemplates>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListTemplatesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary Create a template, or update the one that has this destination.
 */
export const saveTemplate = (
    templateRequest: TemplateRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Template>(
      {url: `/templates`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: templateRequest, signal
    },
      options);
    }
  


export const getSaveTemplateMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveTemplate>>, TError,{data: TemplateRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof saveTemplate>>, TError,{data: TemplateRequest}, TContext> => {

const mutationKey = ['saveTemplate'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof saveTemplate>>, {data: TemplateRequest}> = (props) => {
          const {data} = props ?? {};

          return  saveTemplate(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SaveTemplateMutationResult = NonNullable<Awaited<ReturnType<typeof saveTemplate>>>
    export type SaveTemplateMutationBody = TemplateRequest
    export type SaveTemplateMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    /**
 * @summary Create a template, or update the one that has this destination.
 */
export const useSaveTemplate = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveTemplate>>, TError,{data: TemplateRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof saveTemplate>>,
        TError,
        {data: TemplateRequest},
        TContext
      > => {

      const mutationOptions = getSaveTemplateMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const updateTemplate = (
    templateId: string,
    templateRequest: TemplateRequest,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Template>(
      {url: `/templates/${templateId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: templateRequest
    },
      options);
    }
  


export const getUpdateTemplateMutationOptions = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateTemplate>>, TError,{templateId: string;data: TemplateRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateTemplate>>, TError,{templateId: string;data: TemplateRequest}, TContext> => {

const mutationKey = ['updateTemplate'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateTemplate>>, {templateId: string;data: TemplateRequest}> = (props) => {
          const {templateId,data} = props ?? {};

          return  updateTemplate(templateId,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UpdateTemplateMutationResult = NonNullable<Awaited<ReturnType<typeof updateTemplate>>>
    export type UpdateTemplateMutationBody = TemplateRequest
    export type UpdateTemplateMutationError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>

    export const useUpdateTemplate = <TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateTemplate>>, TError,{templateId: string;data: TemplateRequest}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateTemplate>>,
        TError,
        {templateId: string;data: TemplateRequest},
        TContext
      > => {

      const mutationOptions = getUpdateTemplateMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const deleteTemplate = (
    templateId: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/templates/${templateId}`, method: 'DELETE'
    },
      options);
    }
  


export const getDeleteTemplateMutationOptions = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteTemplate>>, TError,{templateId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteTemplate>>, TError,{templateId: string}, TContext> => {

const mutationKey = ['deleteTemplate'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteTemplate>>, {templateId: string}> = (props) => {
          const {templateId} = props ?? {};

          return  deleteTemplate(templateId,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type DeleteTemplateMutationResult = NonNullable<Awaited<ReturnType<typeof deleteTemplate>>>
    
    export type DeleteTemplateMutationError = ErrorType<DefaultErrorResponse>

    export const useDeleteTemplate = <TError = ErrorType<DefaultErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteTemplate>>, TError,{templateId: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteTemplate>>,
        TError,
        {templateId: string},
        TContext
      > => {

      const mutationOptions = getDeleteTemplateMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getUsage = (
    params?: GetUsageParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Usage>(
      {url: `/usage`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetUsageQueryKey = (params?: GetUsageParams,) => {
    return [
    `/usage`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetUsageQueryOptions = <TData = Awaited<ReturnType<typeof getUsage>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(params?: GetUsageParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetUsageQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getUsage>>> = ({ signal }) => getUsage(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetUsageQueryResult = NonNullable<Awaited<ReturnType<typeof getUsage>>>
export type GetUsageQueryError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>


export function useGetUsage<TData = Awaited<ReturnType<typeof getUsage>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params: undefined |  GetUsageParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUsage>>,
          TError,
          Awaited<ReturnType<typeof getUsage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetUsage<TData = Awaited<ReturnType<typeof getUsage>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetUsageParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUsage>>,
          TError,
          Awaited<ReturnType<typeof getUsage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetUsage<TData = Awaited<ReturnType<typeof getUsage>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetUsageParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetUsage<TData = Awaited<ReturnType<typeof getUsage>>, TError = ErrorType<UnprocessableEntityResponse | DefaultErrorResponse>>(
 params?: GetUsageParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetUsageQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getForecast = (
    msisdn: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Forecast>(
      {url: `/lines/${msisdn}/forecast`, method: 'GET', signal
    },
      options);
    }
  



export const getGetForecastQueryKey = (msisdn?: string,) => {
    return [
    `/lines/${msisdn}/forecast`
    ] as const;
    }

    
export const getGetForecastQueryOptions = <TData = Awaited<ReturnType<typeof getForecast>>, TError = ErrorType<DefaultErrorResponse>>(msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getForecast>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetForecastQueryKey(msisdn);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getForecast>>> = ({ signal }) => getForecast(msisdn, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(msisdn), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getForecast>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetForecastQueryResult = NonNullable<Awaited<ReturnType<typeof getForecast>>>
export type GetForecastQueryError = ErrorType<DefaultErrorResponse>


export function useGetForecast<TData = Awaited<ReturnType<typeof getForecast>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getForecast>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getForecast>>,
          TError,
          Awaited<ReturnType<typeof getForecast>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetForecast<TData = Awaited<ReturnType<typeof getForecast>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getForecast>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getForecast>>,
          TError,
          Awaited<ReturnType<typeof getForecast>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetForecast<TData = Awaited<ReturnType<typeof getForecast>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getForecast>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetForecast<TData = Awaited<ReturnType<typeof getForecast>>, TError = ErrorType<DefaultErrorResponse>>(
 msisdn: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getForecast>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetForecastQueryOptions(msisdn,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




