import { defineRoute, type Route } from '../http/defineRoute.ts';
import { readUploadedImage } from '../http/uploadedImage.ts';
import {
  imageParamsSchema,
  imageQuerySchema,
  imageUploadSchema,
  storedImageSchema,
} from '../schemas/images.ts';
import { getImageVariant, uploadImage } from '../services/images.ts';

const IMAGE_MEDIA_TYPE = 'image/webp';
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

export const imageRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/images',
      operationId: 'uploadImage',
      summary: 'Upload a JPEG, PNG or WebP image of at most 20 MB and 64 megapixels',
      access: 'user',
      rawRequestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: imageUploadSchema } },
      },
      response: storedImageSchema,
      status: 201,
      errors: { image_too_large: 413, unsupported_image: 415, rate_limited: 429 },
    },
    ({ context, caller, request, response }) =>
      uploadImage(context, caller, () => readUploadedImage(request, response)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/images/{imageId}',
      operationId: 'getImage',
      summary: 'Get the smallest variant of an image that is at least `width` pixels wide',
      access: 'public',
      params: imageParamsSchema,
      query: imageQuerySchema,
      rawResponseType: IMAGE_MEDIA_TYPE,
    },
    async ({ context, params, query, response }) => {
      const content = await getImageVariant(context, params.imageId, query.width);
      response.set('Cache-Control', IMMUTABLE_CACHE_CONTROL).type(IMAGE_MEDIA_TYPE).send(content);
    },
  ),
];
