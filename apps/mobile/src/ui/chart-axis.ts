/** Axis options with no grid lines and no label margin. Labels are `Text`, outside the canvas. */
export const HIDDEN_AXIS = { lineWidth: 0, labelOffset: 0 };
