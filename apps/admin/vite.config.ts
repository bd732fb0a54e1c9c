import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  build: {
    // The Content-Security-Policy forbids fonts in data URLs.
    assetsInlineLimit: 0,
    // react-admin and Material UI alone exceed the default limit.
    chunkSizeWarningLimit: 2000,
  },
});
