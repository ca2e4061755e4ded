export const SAMPLES = [
    { id: 'logo', name: 'logo.png', asset: require('../../assets/samples/logo.png') },
    {
        id: 'character',
        name: 'character.png',
        asset: require('../../assets/samples/character.png'),
    },
    { id: 'product', name: 'product.jpg', asset: require('../../assets/samples/product.jpg') },
    { id: 'sheet', name: 'sheet.png', asset: require('../../assets/samples/sheet.png') },
];
