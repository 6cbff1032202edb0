import { Pressable } from 'react-native';

import { useColors } from '../../includes/Theme.js';

/** Anything that can be tapped: it darkens while pressed, and a screen reader reads it as its one `label`. */
export default function Tappable({ label, role = 'button', style, disabled = false, ...rest }) {
    const colors = useColors();
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [
                style,
                pressed && { backgroundColor: `${colors.primary}33` },
                disabled && { opacity: 0.45 }
            ]}
            {...rest}
        />
    );
}
