import deviceModule from './phone/deviceModule.js';
import engineLimits from './phone/engineLimits.js';

export default { ...engineLimits, heic: deviceModule ? 'adjustable' : 'none' };
