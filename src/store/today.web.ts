import { localDateOf } from '../domain/dates';

export const today = () => localDateOf(new Date());
