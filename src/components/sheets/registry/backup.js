import {RestoreOfferSheet} from '../restore_offer_sheet';

export default {restoreOffer: RestoreOfferSheet};
