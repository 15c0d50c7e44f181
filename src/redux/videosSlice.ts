import { createSlice } from '@reduxjs/toolkit';

export const videosSlice = createSlice({ name: 'videos', initialState: {}, reducers: {} });
