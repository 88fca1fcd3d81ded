export const APP_NAME = 'Afterword';
