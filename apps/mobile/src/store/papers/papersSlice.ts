import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PaperDraft } from '../../domain/paperDraft';

interface PapersState {
  /** At most one for each paper. Drafts never sync. */
  drafts: PaperDraft[];
}

const initialState: PapersState = { drafts: [] };

const papersSlice = createSlice({
  name: 'papers',
  initialState,
  reducers: {
    draftSaved(state, { payload: draft }: PayloadAction<PaperDraft>) {
      state.drafts = [...state.drafts.filter(({ paperId }) => paperId !== draft.paperId), draft];
    },
    draftRemoved(state, action: PayloadAction<{ paperId: string }>) {
      state.drafts = state.drafts.filter(({ paperId }) => paperId !== action.payload.paperId);
    },
  },
});

export const papersReducer = papersSlice.reducer;
export const { draftSaved, draftRemoved } = papersSlice.actions;
