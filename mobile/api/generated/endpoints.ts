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
  DefaultErrorResponse,
  GetHistoryParams,
  GetHomeParams,
  HistoryPage,
  Home,
  OtpChallenge,
  OtpRequest,
  PackageList,
  PaymentRequest,
  Provider,
  ProviderAccount,
  Quote,
  QuoteCancellation,
  QuoteRequest,
  Readiness,
  RefreshRequest,
  SubmitPaymentHeaders,
  Tokens,
  Transaction,
  UnprocessableEntityResponse,
  VerifyRequest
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
    
