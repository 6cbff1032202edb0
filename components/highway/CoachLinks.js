import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { t } from '../../includes/text/Text.js';
import { RowsCard } from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';

const webLink = (name, url) => url && { name, url, icon: 'open-in-new', detail: new URL(url).host };

/** Where to book a coach or read about it. Each link is called only what the feed calls it. */
export default function CoachLinks({ ride: { bookingUrl, phone, fareUrl, siteUrl } }) {
    const { openLink } = useOpeners();
    const links = [
        webLink('booking', bookingUrl),
        phone && { name: 'phone', url: `tel:${phone}`, icon: 'phone-outline', detail: phone },
        webLink('fares', fareUrl),
        webLink('site', siteUrl)
    ].filter(Boolean);
    return (
        links.length > 0 && (
            <RowsCard>
                {links.map(({ name, url, ...rest }) => (
                    <ListRow
                        key={name}
                        role="link"
                        title={t(`highway.links.${name}`)}
                        onPress={() => openLink(url)}
                        {...rest}
                    />
                ))}
            </RowsCard>
        )
    );
}
