/**
 * Everyday phrases for which the tagging schema has no category or the wrong ones. Each row has the phrases, the
 * category ids that they mean and, optionally, substitutes that rank lower. Plurals and "shop" or "store" are
 * added automatically.
 */
const EVERYDAY_PHRASES = [
  ['coffee, coffee house, espresso', 'amenity/cafe'],
  ['grocery, food shop', 'shop/supermarket shop/greengrocer', 'shop/convenience'],
  ['corner shop, bodega, mini market', 'shop/convenience'],
  ['food, eat, somewhere to eat, place to eat, lunch, dinner', 'amenity/restaurant amenity/fast_food'],
  ['breakfast, brunch', 'amenity/cafe shop/bakery'],
  ['takeaway, takeout', 'amenity/fast_food'],
  ['chippy, chip shop', 'amenity/fast_food/fish_and_chips'],
  ['bar, drink, beer', 'amenity/bar amenity/pub amenity/biergarten'],
  ['bread, baker', 'shop/bakery'],
  ['liquor, off licence, off license, bottle shop', 'shop/alcohol shop/wine shop/beverages'],
  ['gas, petrol, fuel, filling station, service station', 'amenity/fuel'],
  ['ev charger, ev charging, car charger, charger, charging', 'amenity/charging_station'],
  ['mechanic, garage, auto repair, auto shop, mot', 'shop/car_repair'],
  ['car hire, rental car, hire car', 'amenity/car_rental'],
  ['parking, parking garage', 'amenity/parking'],
  ['bike, cycle shop', 'shop/bicycle'],
  [
    'station, train, train station, railway station',
    'railway/station railway/halt public_transport/station_train',
  ],
  [
    'subway, metro, tube, underground, subway station, metro station, tube station',
    'public_transport/station_subway railway/subway_entrance',
  ],
  ['bus, bus stop', 'highway/bus_stop'],
  ['tram, tram stop, streetcar', 'railway/tram_stop'],
  ['cash, cash machine, cashpoint', 'amenity/atm'],
  ['post, mail', 'amenity/post_office amenity/post_box'],
  ['pharmacy', 'amenity/pharmacy', 'shop/chemist'],
  ['chemist, drugstore, drug store', 'amenity/pharmacy shop/chemist'],
  ['doctor, gp, physician, surgery, urgent care', 'amenity/doctors amenity/clinic'],
  ['er, emergency room, a&e, a and e', 'amenity/hospital'],
  ['vet, veterinarian', 'amenity/veterinary'],
  ['gym, fitness, fitness centre, workout', 'leisure/fitness_centre', 'leisure/sports_centre'],
  [
    'pool, swimming, swimming pool',
    'leisure/swimming_pool leisure/sports_centre/swimming leisure/water_park',
  ],
  ['haircut, hair, hair salon, salon, barber', 'shop/hairdresser'],
  ['laundrette, launderette, laundromat', 'shop/laundry'],
  ['dry cleaner, cleaner', 'shop/dry_cleaning'],
  ['hardware, diy, ironmonger, home improvement', 'shop/hardware shop/doityourself'],
  ['flower', 'shop/florist'],
  ['shopping, shopping centre', 'shop/mall shop/department_store'],
  ['toilet, loo, wc, restroom, bathroom, washroom, public toilet', 'amenity/toilets'],
  ['movie, movie theater, film', 'amenity/cinema'],
  ['lodging, accommodation, place to stay', 'tourism/hotel tourism/motel tourism/hostel tourism/guest_house'],
  ['daycare, nursery, preschool', 'amenity/kindergarten amenity/childcare'],
  ['church', 'amenity/place_of_worship/christian'],
  ['cemetery, graveyard', 'landuse/cemetery amenity/grave_yard'],
].map(([phrases, categoryIds, substituteIds]) => ({
  phrases: phrases.split(', '),
  categoryIds: categoryIds.split(' '),
  substituteIds: substituteIds?.split(' '),
}));

module.exports = { EVERYDAY_PHRASES };
