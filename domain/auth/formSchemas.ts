import { commandContracts } from '../commands';
import { pinSchema } from '../input/credentials';

// PIN entry is masked, so each form that sets a PIN takes it twice to catch a typo.
const confirmationFields = { pinConfirmation: pinSchema };
const MISMATCH_ISSUE = { path: ['pinConfirmation'], error: "The PINs don't match" };

export const addKidFormSchema = commandContracts.addKid.input
  .extend(confirmationFields)
  .refine((values) => values.pin === values.pinConfirmation, MISMATCH_ISSUE);

export const renewPairingFormSchema = commandContracts.renewPairingCode.input
  .extend(confirmationFields)
  .refine((values) => values.pin === values.pinConfirmation, MISMATCH_ISSUE);

export const onboardingFormSchema = commandContracts.submitIdentity.input
  .extend(confirmationFields)
  .refine((values) => values.pin === values.pinConfirmation, MISMATCH_ISSUE);

export const changePinFormSchema = commandContracts.changePin.input
  .extend(confirmationFields)
  .refine((values) => values.newPin === values.pinConfirmation, MISMATCH_ISSUE);

export const resetPinFormSchema = commandContracts.resetPin.input
  .extend(confirmationFields)
  .refine((values) => values.newPin === values.pinConfirmation, MISMATCH_ISSUE);
