export const NO_ENTITLEMENT = { premium: false, plan: null, expiresAt: null, inTrial: false };

/** An entitlement as it stands at a moment: one that has run out keeps its plan and date, and grants nothing. */
export function entitlementAt(entitlement, nowMs) {
    const active = entitlement.premium && Date.parse(entitlement.expiresAt) > nowMs;
    return active ? entitlement : { ...entitlement, premium: false, inTrial: false };
}
