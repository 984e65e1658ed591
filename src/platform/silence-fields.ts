// Only Android clicks when a field is tapped.
export {};
