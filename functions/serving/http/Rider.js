import { Refusal } from './Refusals.js';

/** Who is asking, and what they have paid for. Premium is decided here alone, and at most once a request. */
export class Rider {
    #entitlements;
    #claimsPremium;
    #premium;

    /** `token` and `uid` are as Tokens.js gives them. A claim of premium grants nothing: it only has us look again. */
    constructor({ token, uid }, entitlements, claimsPremium) {
        this.token = token;
        this.uid = uid;
        this.#entitlements = entitlements;
        this.#claimsPremium = claimsPremium;
    }

    /** True or false, or null when it cannot be known just now. */
    #decide(mayHaveBought) {
        if (!this.uid) {
            return this.token === 'unchecked' ? null : false;
        }
        return (this.#premium ??= this.#entitlements.isPremium(this.uid, { mayHaveBought }).catch(() => null));
    }

    /** For the extras in a free answer. It never fails, and seldom costs a free rider a read. */
    isPremium = async () => Boolean(await this.#decide(this.#claimsPremium));

    async mustBePremium(feature) {
        const premium = await this.#decide(true);
        if (premium === null) {
            throw cannotCheck();
        }
        if (!premium) {
            throw new Refusal('premium_required', `Only premium riders can ask for ${feature}`);
        }
    }

    async entitlement() {
        if (this.token === 'none') {
            throw new Refusal('unauthenticated', 'This endpoint needs a token');
        }
        const entitlement = this.uid && (await this.#entitlements.read(this.uid).catch(() => null));
        if (!entitlement) {
            throw cannotCheck();
        }
        return entitlement;
    }
}

// Neither 401 nor 403, which would have the app take a paying rider's premium away.
const cannotCheck = () => new Refusal('unavailable', 'Premium cannot be checked just now');
