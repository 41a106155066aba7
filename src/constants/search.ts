import { FIELD_LIMITS } from '@/api/generated/constants';

/** The length of the longest company name. The server refuses a longer query. */
export const MAX_QUERY_LENGTH = FIELD_LIMITS.CreateCompanyRequest.name.maxLength;
