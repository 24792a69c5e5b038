import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Joi from 'joi';

/** Replaces Fastify's handler, which logs a joi error together with the request body. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode = 500, message, stack } = error;
  if (statusCode >= 500) {
    request.log.error({ stack }, 'Request failed');
    return reply.code(500).send({ error: 'Internal server error' });
  }
  const fieldPath = Joi.isError(error) ? error.details[0]?.path.join('.') : undefined;
  return reply.code(statusCode).send({ error: message, field: fieldPath || 'body' });
}
