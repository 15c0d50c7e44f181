import { createSlice } from '@reduxjs/toolkit';

export const firmwareSlice = createSlice({ name: 'firmware', initialState: {}, reducers: {} });
