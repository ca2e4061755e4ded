// On phones and tablets, pictures come in only through the pickers.
export default {
    takesDrops: false,
    subscribe: () => () => {},
};
