export const M_PER_KM = 1000;
export const M_PER_MILE = 1609.344;
export const M_PER_YARD = 0.9144;
export const M_PER_FOOT = 0.3048;
export const KG_PER_POUND = 0.45359237;
