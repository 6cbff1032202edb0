import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { useColors } from '../../includes/Theme.js';

export default memo(function Icon({ name, size = 22, tone = 'text', color }) {
    const colors = useColors();
    return <MaterialCommunityIcons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
});
