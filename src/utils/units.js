// Display units. Each is `{ label, size }`, where `size` is one unit in the stored unit (metres or kg).
import { SEC_PER_HOUR } from '../constants/time';
import { KG_PER_POUND, M_PER_FOOT, M_PER_KM, M_PER_MILE, M_PER_YARD } from '../constants/units';

const UNIT_SYSTEMS = {
  metric: {
    distance: { label: 'km', size: M_PER_KM },
    swimDistance: { label: 'm', size: 1 },
    pace: { label: '/km', size: M_PER_KM },
    swimPace: { label: '/100 m', size: 100 },
    speed: { label: 'km/h', size: M_PER_KM / SEC_PER_HOUR },
    elevation: { label: 'm', size: 1 },
    weight: { label: 'kg', size: 1 },
  },
  imperial: {
    distance: { label: 'mi', size: M_PER_MILE },
    swimDistance: { label: 'yd', size: M_PER_YARD },
    pace: { label: '/mi', size: M_PER_MILE },
    swimPace: { label: '/100 yd', size: 100 * M_PER_YARD },
    speed: { label: 'mph', size: M_PER_MILE / SEC_PER_HOUR },
    elevation: { label: 'ft', size: M_PER_FOOT },
    weight: { label: 'lb', size: KG_PER_POUND },
  },
};

/** Returns the unit of `quantity`: 'distance', 'pace', 'speed' (stored in m/s), 'elevation' or 'weight'. */
export function getUnit(quantity, units, sport) {
  const system = UNIT_SYSTEMS[units];
  if (sport === 'swim' && quantity === 'distance') return system.swimDistance;
  if (sport === 'swim' && quantity === 'pace') return system.swimPace;
  return system[quantity];
}

/** Runners and swimmers read pace; other sports read speed. */
export function usesPace(sport) {
  return sport === 'run' || sport === 'swim';
}
