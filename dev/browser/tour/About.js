export async function legalScreens(rider, look) {
    await rider.open();
    await rider.tab('その他');
    await rider.tap(/^このアプリ/);
    for (const [name, title] of Object.entries({
        privacy: 'プライバシーポリシー',
        terms: '利用規約',
        contact: 'お問い合わせ'
    })) {
        await rider.tap(title);
        await look(name, rider.find('heading', title));
        await rider.back();
    }
}
