import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hostConnected } from '@/features/hosts/hosts-slice';

/**
 * The text typed on Manual Entry. It is kept in memory until a connection succeeds, so that a
 * mistyped address can be corrected after a failure.
 */
interface AddressDraft {
  ipText: string;
  portText: string;
  nameText: string;
}

const initialState: AddressDraft = { ipText: '', portText: '', nameText: '' };

const addressDraftSlice = createSlice({
  name: 'addressDraft',
  initialState,
  reducers: {
    addressDraftEdited: (draft, action: PayloadAction<Partial<AddressDraft>>) => ({
      ...draft,
      ...action.payload,
    }),
  },
  extraReducers(builder) {
    builder.addCase(hostConnected, () => initialState);
  },
});

export const { addressDraftEdited } = addressDraftSlice.actions;
export const addressDraftReducer = addressDraftSlice.reducer;
