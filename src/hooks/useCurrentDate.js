import { useQuery } from '@tanstack/react-query';
import { toLocalDate } from '../utils/dates';
import { useServiceContext } from './useServices';

/** Returns today's local date. It follows the clock whenever the queries refresh, which includes midnight. */
export function useCurrentDate() {
  const { clock } = useServiceContext();
  const getCurrentDate = () => toLocalDate(clock.getNow());
  return useQuery({ queryKey: ['currentDate'], queryFn: getCurrentDate, initialData: getCurrentDate }).data;
}
