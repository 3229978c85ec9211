"""The authors' experiences of the seeded tours."""

from datetime import UTC, datetime, timedelta
from random import Random

from spokeway.accounts.models import User
from spokeway.database import db
from spokeway.tours.experiences.models import Experience
from spokeway.tours.models import Tour, TourKind
from spokeway_dev.seed.facts import TourFacts

MAX_AGE_DAYS = 110
COUNT_RANGES = {
    TourKind.OFFICIAL: (4, 10),
    TourKind.TIP: (2, 5),
    TourKind.COMMUNITY: (0, 4),
    TourKind.PRIVATE: (0, 0),
}

RATED_TEXTS = (
    (
        5,
        "Just what we hoped for. We meant to spend ten minutes at {landmark} and stayed an hour.",
    ),
    (5, "I have lived in {start} for twenty years and did not know half of these paths."),
    (5, "Set off at seven and had it all to myself, apart from a heron and two hares."),
    (5, "My first ride over this distance, and I enjoyed every one of the {km} kilometres."),
    (5, "The stretch around {town} is the prettiest I have ridden this year."),
    (5, "Took my parents along on their e-bikes. They are already asking about the next one."),
    (5, "Easy to follow, and something new around every corner. {landmark} was our highlight."),
    (5, "Third time now. It is a different ride in every season."),
    (5, "We came for the exercise and went home with two hundred photos."),
    (5, "Just the right mix of riding and stopping. Allow more time than the app says."),
    (5, "Even our teenager admitted that it was “okay, actually”. There is no higher praise."),
    (5, "Wunderschöne Strecke, vor allem rund um {town}. Wir kommen wieder!"),
    (5, ""),
    (4, "Lovely and mostly quiet. It gets busy near {landmark} on Sunday afternoons."),
    (4, "Good ride, but fill your bottles in {start}. We found nothing open on a Monday."),
    (4, "Takes a little while to get going, and then keeps getting better."),
    (4, "One star off for the headwind after {town}, which I admit is not the route's fault."),
    (4, "Fine on a trekking bike. On thin tyres I would take a few of the bends slowly."),
    (4, "We rode it the other way round and had {landmark} in the best light."),
    (4, "Did it with a trailer. One tight corner, otherwise no trouble at all."),
    (4, "A relaxed {km} km. Bring sun cream, as there is not much shade in places."),
    (4, "Schöne Tour und gut zu finden. Bei {town} lohnt sich eine Pause."),
    (4, ""),
    (3, "Pleasant enough, though a few stretches drag. {landmark} makes up for some of it."),
    (3, "We went after two days of rain and came home rather muddy. Wait for dry weather."),
)


def add_experiences(tour: Tour, facts: TourFacts, authors: list[User], rng: Random) -> None:
    count = rng.randint(*COUNT_RANGES[tour.kind])
    other_authors = [author for author in authors if author.id != tour.owner_id]
    pairs = zip(rng.sample(other_authors, count), rng.sample(RATED_TEXTS, count), strict=True)
    db.session.add_all(
        Experience(
            tour_id=tour.id,
            author_id=author.id,
            rating=rating,
            text=facts.fill_text(template),
            created_at=datetime.now(UTC) - timedelta(days=rng.uniform(1, MAX_AGE_DAYS)),
        )
        for author, (rating, template) in pairs
    )
