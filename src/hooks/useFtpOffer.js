import { acceptFtpOffer, dismissFtpOffer, loadFtpOffer } from '../services/ftpOffer';
import { useServiceMutation, useServiceQuery } from './useServices';

/** Returns the pending FTP `offer`, if any, with the mutations that `accept` and `dismiss` it. */
export function useFtpOffer() {
  return {
    offer: useServiceQuery(['ftpOffer'], loadFtpOffer).data,
    accept: useServiceMutation(acceptFtpOffer),
    dismiss: useServiceMutation(dismissFtpOffer),
  };
}
