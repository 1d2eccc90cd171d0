import { createProfile, loadProfile, updateProfile } from '../services/profile';
import { useServiceMutation, useServiceQuery } from './useServices';

/** The query's data is the profile, or null before onboarding. */
export function useProfile() {
  return useServiceQuery(['profile'], loadProfile);
}

/** Returns 'metric' or 'imperial'. */
export function useUnits() {
  return useProfile().data?.units ?? 'metric';
}

export function useCreateProfile() {
  return useServiceMutation(createProfile);
}

export function useUpdateProfile() {
  return useServiceMutation(updateProfile);
}
