import fc from 'fast-check';
import { indexArbitrary, pickKid } from '../harness/choices';
import { getBrand, merchantArbitrary } from './purchaseModel';

const OPTIONAL_BLOCKS = ['atm', 'online', 'gaming', 'fast_food'];

const limitArbitrary = fc.option(fc.nat(2500), { freq: 2 });

function createKidAction(world, kid, { name, input, apply }) {
  return world.createCommandAction(
    name,
    { kidId: kid.id, ...input },
    { isAllowed: () => kid.isActive, apply },
  );
}

function defineMerchantOperation(name, weight, applyToBrands) {
  return {
    weight,
    choices: { kidIndex: indexArbitrary, merchant: merchantArbitrary },
    plan(world, { kidIndex, merchant }) {
      const kid = pickKid(world.model, kidIndex);
      return createKidAction(world, kid, {
        name,
        input: { merchant: merchant.merchant },
        apply: () => applyToBrands(kid.blockedBrands, getBrand(merchant)),
      });
    },
  };
}

export const limitsArea = {
  createKidState: () => ({ limits: {}, blocks: ['atm'], blockedBrands: new Set() }),
  operations: {
    setLimits: {
      weight: 5,
      choices: {
        kidIndex: indexArbitrary,
        limits: fc.record({
          perTxnCents: limitArbitrary,
          dailyCents: limitArbitrary,
          weeklyCents: limitArbitrary,
        }),
        blocks: fc.subarray(OPTIONAL_BLOCKS),
      },
      plan(world, { kidIndex, limits, blocks }) {
        const kid = pickKid(world.model, kidIndex);
        const input = {
          kidId: kid.id,
          ...limits,
          blockedCategories: blocks,
          atmAllowed: !blocks.includes('atm'),
        };
        return createKidAction(world, kid, {
          name: 'setLimits',
          input,
          apply: () => Object.assign(kid, { limits, blocks }),
        });
      },
    },
    setSpendingLimit: {
      weight: 2,
      choices: {
        kidIndex: indexArbitrary,
        field: fc.constantFrom('perTxnCents', 'dailyCents', 'weeklyCents'),
        limitCents: limitArbitrary,
      },
      plan(world, { kidIndex, field, limitCents }) {
        const kid = pickKid(world.model, kidIndex);
        return createKidAction(world, kid, {
          name: 'setSpendingLimit',
          input: { field, limitCents },
          apply: () => Object.assign(kid, { limits: { ...kid.limits, [field]: limitCents } }),
        });
      },
    },
    setCategoryBlock: {
      weight: 2,
      choices: {
        kidIndex: indexArbitrary,
        block: fc.constantFrom(...OPTIONAL_BLOCKS),
        blocked: fc.boolean(),
      },
      plan(world, { kidIndex, block, blocked }) {
        const kid = pickKid(world.model, kidIndex);
        return createKidAction(world, kid, {
          name: 'setCategoryBlock',
          input: { block, blocked },
          apply() {
            const otherBlocks = kid.blocks.filter((other) => other !== block);
            kid.blocks = blocked ? [...otherBlocks, block] : otherBlocks;
          },
        });
      },
    },
    blockMerchant: defineMerchantOperation('blockMerchant', 2, (brands, brand) =>
      brands.add(brand),
    ),
    unblockMerchant: defineMerchantOperation('unblockMerchant', 3, (brands, brand) =>
      brands.delete(brand),
    ),
  },
};
